import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Drops a finished action's notice once its screen has shown it and is left. */
export function useResetOnLeave(mutation: {
  isSuccess: boolean;
  isError: boolean;
  reset: () => void;
}) {
  const {isSuccess, isError, reset} = mutation;
  const navigation = useNavigation();
  const isFinished = isSuccess || isError;
  useEffect(
    () => (isFinished ? navigation.addListener('blur', reset) : undefined),
    [navigation, isFinished, reset],
  );
}
