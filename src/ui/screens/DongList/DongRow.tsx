import {StyleSheet, View} from 'react-native';
import type {Dong} from '../../../core/boundaries/pack';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useNames} from '../../hooks/useNames';
import {useVisitText} from '../../hooks/useVisitText';
import {colors} from '../../lib/theme';
import {useAppNavigation} from '../../routes/useAppNavigation';

type Props = {
  dong: Dong;
  isWalked: boolean;
  /** Not under its district's row, so it has to say where it is. */
  isAlone: boolean;
};

export function DongRow({dong, isWalked, isAlone}: Props) {
  const {nameOf, hangulOf, addressOf} = useNames();
  const navigation = useAppNavigation();
  const visit = useVisitText(dong);
  const hangul = hangulOf(dong);
  return (
    <Row
      leading={<View style={[styles.dot, isWalked && styles.walked]} />}
      title={nameOf(dong)}
      detail={isAlone ? `${addressOf(dong.district)}\n${visit}` : visit}
      aside={hangul && <Text variant="detail">{hangul}</Text>}
      cue="place"
      onPress={() =>
        navigation.popTo('Tabs', {screen: 'Map', params: {dong: dong.code}})
      }
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  walked: {borderColor: colors.accent, backgroundColor: colors.accent},
});
