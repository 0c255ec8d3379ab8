import {useState} from 'react';
import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useDeleteWalk} from '../../hooks/records/deletion';
import {useEndWalk} from '../../hooks/useEndWalk';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../navigation/routes';

const m = defineMessages({
  title: {id: 'endWalk.title', defaultMessage: 'End this walk?'},
  body: {
    id: 'endWalk.body',
    defaultMessage: 'Recording stops and the walk is saved.',
  },
  shortBody: {
    id: 'endWalk.shortBody',
    defaultMessage:
      'There is no route yet. You can save the walk or discard it.',
  },
  end: {id: 'endWalk.end', defaultMessage: 'End walk'},
  discard: {id: 'endWalk.discard', defaultMessage: 'Discard walk'},
});

export function EndWalkSheet({route}: ScreenProps<'EndWalk'>) {
  const {walkId} = route.params;
  const {t} = useFormat();
  const isEmpty = useLiveWalk(live => !!live.walk?.isEmpty && !live.isUnsaved);
  // Fixes go on coming, and must not move the buttons under a finger.
  const [offersDiscard] = useState(isEmpty);
  const end = useEndWalk(walkId);
  const discard = useDeleteWalk(walkId);

  return (
    <Sheet
      icon="flag"
      title={t(m.title)}
      body={t(isEmpty && offersDiscard ? m.shortBody : m.body)}
      isBusy={end.isPending || discard.isPending}
    >
      <Button
        label={t(m.end)}
        isBusy={end.isPending}
        disabled={discard.isPending}
        onPress={end.mutate}
      />
      {offersDiscard && (
        <Button
          kind="dangerOutline"
          label={t(m.discard)}
          isBusy={discard.isPending}
          disabled={end.isPending || !isEmpty}
          onPress={discard.mutate}
        />
      )}
    </Sheet>
  );
}
