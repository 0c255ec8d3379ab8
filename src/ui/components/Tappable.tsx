import {Pressable, type PressableProps} from 'react-native';
import {isSecondTap, rememberTap} from '../lib/doubleTap';

type Props = Omit<PressableProps, 'onPress'> & {
  onPress: () => void;
  /** Each of several quick taps counts, as on a stepper. */
  isRepeatable?: boolean;
};

/** A Pressable that takes a double tap for one, even across screens and sheets. */
export function Tappable({onPress, isRepeatable, ...props}: Props) {
  return (
    <Pressable
      {...props}
      onPress={event => {
        if (isSecondTap(event)) return;
        if (!isRepeatable) rememberTap(event);
        onPress();
      }}
    />
  );
}
