import {Pressable, type PressableProps} from 'react-native';
import {isSecondTap, rememberTap} from '../lib/doubleTap';

type Props = Omit<PressableProps, 'onPress'> & {onPress: () => void};

/** A Pressable that takes a double tap for one, even across screens and sheets. */
export function Tappable({onPress, ...props}: Props) {
  return (
    <Pressable
      {...props}
      onPress={event => {
        if (isSecondTap(event)) return;
        rememberTap(event);
        onPress();
      }}
    />
  );
}
