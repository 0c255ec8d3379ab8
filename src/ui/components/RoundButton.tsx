import {StyleSheet} from 'react-native';
import {floating, pressed, TARGET} from '../lib/theme';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** With no disc of its own, for headers and cards. */
  isFlat?: boolean;
  isRepeatable?: boolean;
};

export function RoundButton({
  icon,
  label,
  onPress,
  isFlat,
  isRepeatable,
}: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={state => [
        styles.button,
        !isFlat && floating,
        state.pressed && pressed,
      ]}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
