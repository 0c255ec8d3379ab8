import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Coverage} from '../../../core/progress/coverage';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/services';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {colors, floating} from '../../lib/theme';

const m = defineMessages({
  hint: {
    id: 'map.hint',
    defaultMessage: 'Take a walk to fill in your first dong.',
  },
});

export function Tally({coverage}: {coverage: Coverage}) {
  const {t, percent} = useFormat();
  const total = useServices().boundaries.dongCount;
  const count = coverage.dongs.size;
  return (
    <View accessible style={styles.tally}>
      <Text variant="strong" role="heading">
        {t(common.dongsOfTotal, {count, total})} ·{' '}
        <Text variant="strong" color={colors.accent}>
          {percent(coverage.percent)}
        </Text>
      </Text>
      {count === 0 && <Text variant="detail">{t(m.hint)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    ...floating,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: 22,
  },
});
