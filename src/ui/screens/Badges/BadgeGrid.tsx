import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {badgeId, type Badge} from '../../../core/progress/badges';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {colors} from '../../lib/theme';
import {Medal} from './Medal';

const m = defineMessages({
  dongs: {id: 'badge.dongs', defaultMessage: '{goal} dongs'},
  distance: {id: 'badge.distance', defaultMessage: '{goal} km'},
  streak: {id: 'badge.streak', defaultMessage: '{goal} days in a row'},
  province: {id: 'badge.province', defaultMessage: 'First step in {place}'},
  half: {id: 'badge.half', defaultMessage: 'Over half of {place}'},
  complete: {id: 'badge.complete', defaultMessage: 'All of {place}'},
  locked: {id: 'badge.locked', defaultMessage: 'Locked'},
});

type Props = {badges: Badge[]; awards: Record<string, number>};

export function BadgeGrid({badges, awards}: Props) {
  const {t, date} = useFormat();
  const width = useIsTextLarge() ? '50%' : '33.33%';

  return (
    <View style={styles.grid}>
      {badges.map(badge => {
        const earnedAt = awards[badgeId(badge)];
        const isEarned = earnedAt !== undefined;
        const name = t(
          m[badge.kind],
          'goal' in badge ? {goal: badge.goal} : {place: badge.place.name},
        );
        const status = isEarned ? date(earnedAt) : t(m.locked);
        return (
          <View
            key={badgeId(badge)}
            accessible
            role="img"
            aria-label={`${name}, ${status}`}
            style={[styles.cell, {width}]}
          >
            <Medal kind={badge.kind} isEarned={isEarned} />
            <Text
              variant="label"
              color={isEarned ? colors.ink : colors.secondary}
              style={styles.text}
            >
              {name}
            </Text>
            <Text variant="caption" style={styles.text}>
              {status}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8},
  cell: {
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: 4,
    gap: 2,
  },
  text: {textAlign: 'center', maxWidth: '100%'},
});
