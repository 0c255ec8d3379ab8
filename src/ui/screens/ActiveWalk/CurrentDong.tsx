import {defineMessages} from 'react-intl';
import {DongName} from '../../components/DongName';
import {Text} from '../../components/Text';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useServices} from '../../contexts/services';
import {useFormat} from '../../hooks/useFormat';

const m = defineMessages({
  finding: {id: 'activeWalk.finding', defaultMessage: 'Finding location…'},
  abroad: {id: 'activeWalk.abroad', defaultMessage: 'Outside Korea'},
  noDong: {id: 'activeWalk.noDong', defaultMessage: 'No dong here'},
});

export function CurrentDong() {
  const {t} = useFormat();
  const {boundaries} = useServices();
  const position = useLiveWalk(live => live.position);
  const code = useLiveWalk(live => live.walk?.dongCode);
  if (!position) return <Text variant="title">{t(m.finding)}</Text>;

  const dong = code && boundaries.dongByCode(code);
  if (dong) return <DongName dong={dong} />;
  const elsewhere = boundaries.isNearKorea(...position) ? m.noDong : m.abroad;
  return <Text variant="title">{t(elsewhere)}</Text>;
}
