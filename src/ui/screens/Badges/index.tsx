import {useState} from 'react';
import {defineMessages} from 'react-intl';
import {View} from 'react-native';
import type {Province} from '../../../core/boundaries/pack';
import {
  badgeId,
  MILESTONE_BADGES,
  provinceBadges,
} from '../../../core/progress/badges';
import {Loading} from '../../components/Loading';
import {Page} from '../../components/Page';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useServices} from '../../contexts/services';
import {useAwards} from '../../hooks/records/progress';
import {useFormat} from '../../hooks/useFormat';
import {BadgeGrid} from './BadgeGrid';

const m = defineMessages({
  milestones: {id: 'badges.milestones', defaultMessage: 'Milestones'},
  places: {id: 'badges.places', defaultMessage: 'Provinces and districts'},
  earnedOf: {
    id: 'badges.earnedOf',
    defaultMessage: '{count, number} of {total, number} earned',
  },
});

export function BadgesScreen() {
  const {t} = useFormat();
  const {boundaries} = useServices();
  const awards = useAwards();
  const [opened, setOpened] = useState<ReadonlySet<Province>>(new Set());
  if (!awards) return <Loading />;

  function toggle(province: Province) {
    const next = new Set(opened);
    if (!next.delete(province)) next.add(province);
    setOpened(next);
  }

  return (
    <Page>
      <Section title={t(m.milestones)}>
        <BadgeGrid badges={MILESTONE_BADGES} awards={awards} />
      </Section>
      <Section title={t(m.places)}>
        <View>
          {boundaries.provinces.map(province => {
            const badges = provinceBadges(boundaries, province);
            const count = badges.filter(each => badgeId(each) in awards).length;
            const isOpen = opened.has(province);
            return (
              <View key={province.code}>
                <Row
                  title={province.name}
                  detail={t(m.earnedOf, {count, total: badges.length})}
                  cue={isOpen ? 'expand-less' : 'expand-more'}
                  isExpanded={isOpen}
                  onPress={() => toggle(province)}
                />
                {isOpen && <BadgeGrid badges={badges} awards={awards} />}
              </View>
            );
          })}
        </View>
      </Section>
    </Page>
  );
}
