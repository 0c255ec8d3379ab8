import {defineMessages} from 'react-intl';
import type {Walk} from '../../../core/storage/walks';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../lib/theme';
import {useAppNavigation} from '../../navigation/useAppNavigation';

const m = defineMessages({
  newDongs: {id: 'home.newDongs', defaultMessage: '{count, number} new'},
});

export function WalkRow({walk}: {walk: Walk}) {
  const {t, km, duration, dateTime} = useFormat();
  const navigation = useAppNavigation();
  const count = walk.newDongCount;
  return (
    <Row
      title={dateTime(walk.startedLocal)}
      detail={`${km(walk.distanceM)} · ${duration(walk.activeSec)}`}
      aside={
        <Text
          variant={count ? 'label' : 'detail'}
          color={count ? colors.accent : undefined}
        >
          {t(m.newDongs, {count})}
        </Text>
      }
      onPress={() => navigation.navigate('WalkDetail', {walkId: walk.id})}
    />
  );
}
