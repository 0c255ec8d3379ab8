import {useState} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {badgeId} from '../../../core/progress/badges';
import {Icon} from '../../components/Icon';
import {LinkButton} from '../../components/LinkButton';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useGains} from '../../hooks/records/visits';
import {useBadgeName} from '../../hooks/useBadgeName';
import {useFormat} from '../../hooks/useFormat';
import {useNames} from '../../hooks/useNames';
import {colors} from '../../lib/theme';
import {DistrictGainRow} from './DistrictGainRow';

/** More than these would push the memo out of reach, so the rest wait behind a link. */
const FIRST_DISTRICTS = 3;
const FIRST_BADGES = 4;

const m = defineMessages({
  title: {
    id: 'newDongs.title',
    defaultMessage:
      '{count, plural, =0 {No new dongs} one {# new dong} other {# new dongs}}',
  },
  none: {
    id: 'newDongs.none',
    defaultMessage: 'Each dong is filled in on your first walk through it.',
  },
  passed: {id: 'newDongs.passed', defaultMessage: 'Passed through {dongs}'},
  badge: {id: 'newDongs.badge', defaultMessage: 'New badge: {name}'},
  showAll: {id: 'newDongs.showAll', defaultMessage: 'Show all'},
});

/** What a walk changed: its districts' counts, its new dongs and its badges. */
export function NewDongs({walkId}: {walkId: string}) {
  const {t} = useFormat();
  const {nameOf} = useNames();
  const badgeName = useBadgeName();
  const gains = useGains(walkId);
  const [isAllShown, setIsAllShown] = useState(false);
  if (!gains) return null;

  const {districts, badges, passed} = gains;
  const count = districts.reduce((sum, {dongs}) => sum + dongs.length, 0);
  const first = <T,>(all: T[], length: number) =>
    isAllShown ? all : all.slice(0, length);
  const hasMore =
    districts.length > FIRST_DISTRICTS || badges.length > FIRST_BADGES;

  return (
    <Section title={t(m.title, {count})}>
      {count === 0 && (
        <Text variant="detail">
          {passed.length
            ? t(m.passed, {dongs: passed.map(nameOf).join(', ')})
            : t(m.none)}
        </Text>
      )}
      {first(districts, FIRST_DISTRICTS).map(gain => (
        <DistrictGainRow key={gain.district.code} gain={gain} />
      ))}
      {badges.length > 0 && (
        <View style={styles.badges}>
          {first(badges, FIRST_BADGES).map(badge => (
            <View
              key={badgeId(badge)}
              accessible
              role="img"
              aria-label={t(m.badge, {name: badgeName(badge)})}
              style={styles.badge}
            >
              <Icon name="military-tech" size={20} color={colors.accent} />
              <Text variant="label" color={colors.accent} style={styles.name}>
                {badgeName(badge)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {hasMore && !isAllShown && (
        <LinkButton
          label={t(m.showAll)}
          onPress={() => setIsAllShown(true)}
          style={styles.more}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 14,
    paddingVertical: 6,
    borderRadius: 17,
    backgroundColor: colors.accentTint,
  },
  name: {flexShrink: 1},
  more: {marginVertical: -12},
});
