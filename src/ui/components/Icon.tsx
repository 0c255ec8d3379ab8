import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {colors} from '../lib/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = {name: IconName; size?: number; color?: string};

/** Decoration only: the control around it carries the label. */
export function Icon({name, size = 24, color = colors.ink}: Props) {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
