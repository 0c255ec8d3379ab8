import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useBeginRecording} from '../../hooks/useBeginRecording';
import {useEndWalk} from '../../hooks/useEndWalk';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import type {ScreenProps} from '../../navigation/routes';
import {useOpenAboveTabs} from '../../navigation/useAppNavigation';

const m = defineMessages({
  title: {id: 'resumeWalk.title', defaultMessage: 'Continue your walk?'},
  body: {
    id: 'resumeWalk.body',
    defaultMessage:
      'A walk was still open when the app closed. Its {distance} so far is saved.',
  },
});

export function ResumeWalkSheet({route}: ScreenProps<'ResumeWalk'>) {
  const {t, km} = useFormat();
  const walk = useLiveWalk(live => live.walk);
  const openAboveTabs = useOpenAboveTabs();
  const resume = useBeginRecording('resume');
  const end = useEndWalk(route.params.walkId);
  if (!walk) return null;

  const wasPausedByWalker = walk.state === 'paused';
  return (
    <Sheet
      icon="directions-walk"
      title={t(m.title)}
      body={t(m.body, {distance: km(walk.distanceM)})}
      dismissLabel={null}
    >
      <Button
        label={t(common.continue)}
        isBusy={resume.isPending}
        disabled={end.isPending}
        onPress={
          wasPausedByWalker ? () => openAboveTabs('ActiveWalk') : resume.mutate
        }
      />
      <Button
        kind="secondary"
        label={t(common.end)}
        isBusy={end.isPending}
        disabled={resume.isPending}
        onPress={end.mutate}
      />
    </Sheet>
  );
}
