import {useMemo} from 'react';
import {defineMessages} from 'react-intl';
import {View} from 'react-native';
import type {Uncut} from '../../../core/progress/cut';
import {Figures} from '../../components/Figures';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/services';
import {useFormat} from '../../hooks/useFormat';
import {useNames} from '../../hooks/useNames';
import {common} from '../../lib/commonMessages';
import {colors} from '../../lib/theme';

const m = defineMessages({
  title: {id: 'cutWalk.remains', defaultMessage: 'What would remain'},
  kept: {
    id: 'cutWalk.kept',
    defaultMessage:
      '{count, plural, =0 {No dongs} one {# dong: {names}} other {# dongs: {names}}}',
  },
  lost: {id: 'cutWalk.lost', defaultMessage: 'No longer on this walk: {names}'},
});

const codesOf = ({route}: Uncut) => [
  ...new Set(route.flatMap(point => point.dongCode ?? [])),
];

export function Remainder({uncut, rest}: {uncut: Uncut; rest: Uncut}) {
  const {t, km, duration} = useFormat();
  const {nameOf} = useNames();
  const {boundaries} = useServices();
  const all = useMemo(() => codesOf(uncut), [uncut]);
  const kept = codesOf(rest);
  const lost = all.filter(code => !kept.includes(code));
  const namesOf = (codes: string[]) =>
    codes
      .flatMap(code => boundaries.dongByCode(code) ?? [])
      .map(nameOf)
      .join(', ');

  return (
    <Section title={t(m.title)}>
      <Figures
        items={[
          [t(common.distance), km(rest.walk.distanceM)],
          [t(common.time), duration(Math.floor(rest.walk.activeMs / 1000))],
        ]}
      />
      <View accessible>
        <Text variant="detail">
          {t(m.kept, {count: kept.length, names: namesOf(kept)})}
        </Text>
        {lost.length > 0 && (
          <Text variant="detail" color={colors.danger}>
            {t(m.lost, {names: namesOf(lost)})}
          </Text>
        )}
      </View>
    </Section>
  );
}
