import Svg, {Path} from 'react-native-svg';
import {Icon, type IconName} from '../../components/Icon';
import {colors} from '../../lib/theme';

/** Material has no sock, so this one is drawn on its 24-point grid. */
const SOCK =
  'M10 2h8v3h-8zM10 6.5h8v7.3a4 4 0 0 1-1.2 2.9l-5 4.4a3.9 3.9 0 0 1-5.3-5.8l3.5-3.1z';

export type ItemIconName = IconName | 'sock';

export function ItemIcon({name}: {name: ItemIconName}) {
  if (name !== 'sock') return <Icon name={name} color={colors.accent} />;
  return (
    <Svg width={24} height={24}>
      <Path d={SOCK} fill={colors.accent} />
    </Svg>
  );
}
