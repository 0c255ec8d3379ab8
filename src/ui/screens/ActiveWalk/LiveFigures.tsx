import {Figures} from '../../components/Figures';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useActiveSeconds} from '../../hooks/useActiveSeconds';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';

export function LiveFigures() {
  const {t, km, duration} = useFormat();
  const distanceM = useLiveWalk(live => live.walk?.distanceM ?? 0);
  const seconds = useActiveSeconds();
  return (
    <Figures
      items={[
        [t(common.distance), km(distanceM)],
        [t(common.time), duration(seconds)],
      ]}
    />
  );
}
