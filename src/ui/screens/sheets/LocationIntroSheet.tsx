import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useBeginRecording} from '../../hooks/useBeginRecording';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import type {ScreenProps} from '../../routes/params';

const m = defineMessages({
  title: {
    id: 'locationIntro.title',
    defaultMessage: 'Your location stays on this phone',
  },
  body: {
    id: 'locationIntro.body',
    defaultMessage:
      'It is used only during a walk, to draw your route and find the dongs you pass through. Choose “Always” to keep recording while the screen is off.',
  },
});

export function LocationIntroSheet({route}: ScreenProps<'LocationIntro'>) {
  const {t} = useFormat();
  const begin = useBeginRecording(route.params.intent, {isExplained: true});
  return (
    <Sheet
      icon="my-location"
      title={t(m.title)}
      body={t(m.body)}
      isBusy={begin.isPending}
    >
      <Button
        label={t(common.continue)}
        isBusy={begin.isPending}
        onPress={begin.mutate}
      />
    </Sheet>
  );
}
