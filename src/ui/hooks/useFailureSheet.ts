import type {MessageDescriptor} from 'react-intl';
import {useAppNavigation} from '../navigation/useAppNavigation';
import {useFormat} from './useFormat';

/** Returns an `onError` that shows what failed, and why. */
export function useFailureSheet(title: MessageDescriptor) {
  const navigation = useAppNavigation();
  const {t} = useFormat();
  return (error: Error) =>
    navigation.navigate('Failure', {title: t(title), reason: error.message});
}
