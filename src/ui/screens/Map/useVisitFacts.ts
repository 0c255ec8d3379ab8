import {defineMessages} from 'react-intl';
import type {Dong} from '../../../core/boundaries/pack';
import {useVisit} from '../../hooks/records/visits';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useAppNavigation} from '../../navigation/useAppNavigation';

const m = defineMessages({
  firstVisit: {id: 'dong.firstVisit', defaultMessage: 'First visit {date}'},
});

/** When a dong was first walked, and the way to that walk. */
export function useVisitFacts(dong: Dong) {
  const {t, date} = useFormat();
  const navigation = useAppNavigation();
  const openWalkId = useLiveWalk(live => live.walk?.id);
  const visit = useVisit(dong.code);
  if (!visit) return {text: visit === null ? t(common.notWalked) : ' '};

  const walkId = visit.firstWalkId;
  return {
    text: t(m.firstVisit, {date: date(visit.firstAt)}),
    openWalk: () =>
      walkId === openWalkId
        ? navigation.navigate('ActiveWalk')
        : navigation.navigate('WalkDetail', {walkId}),
  };
}
