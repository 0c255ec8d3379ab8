import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Period} from '../../../core/progress/stats';
import {Tappable} from '../../components/Tappable';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {colors, pressed, TARGET} from '../../lib/theme';

const m = defineMessages({
  week: {id: 'period.week', defaultMessage: 'Week'},
  month: {id: 'period.month', defaultMessage: 'Month'},
  all: {id: 'period.all', defaultMessage: 'All'},
});

const PERIODS: Period[] = ['week', 'month', 'all'];

type Props = {period: Period; onChange: (period: Period) => void};

export function PeriodSwitch({period, onChange}: Props) {
  const {t} = useFormat();
  return (
    <View role="radiogroup" style={styles.track}>
      {PERIODS.map(option => (
        <Tappable
          isRepeatable
          key={option}
          role="radio"
          aria-checked={option === period}
          onPress={() => onChange(option)}
          style={state => [
            styles.option,
            option === period && styles.chosen,
            state.pressed && pressed,
          ]}
        >
          <Text
            variant="label"
            color={option === period ? colors.onDark : colors.ink}
          >
            {t(m[option])}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TARGET / 2,
    backgroundColor: colors.panel,
  },
  option: {
    flexGrow: 1,
    minWidth: '26%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET / 2,
  },
  chosen: {backgroundColor: colors.ink},
});
