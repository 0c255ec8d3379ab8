import {defineMessages} from 'react-intl';
import {useCutWalk} from '../../hooks/records/cut';
import {useFailureSheet} from '../../hooks/useFailureSheet';
import {common} from '../../lib/commonMessages';
import type {ScreenProps} from '../../routes/params';
import {DeleteSheet} from './DeleteSheet';

const m = defineMessages({
  title: {id: 'confirmCut.title', defaultMessage: 'Cut this stretch out?'},
  body: {
    id: 'confirmCut.body',
    defaultMessage:
      'Its part of the route is erased for good. So are any dongs and badges that you have only from it.',
  },
  confirm: {id: 'confirmCut.confirm', defaultMessage: 'Cut for good'},
});

export function ConfirmCutSheet({
  route,
  navigation,
}: ScreenProps<'ConfirmCut'>) {
  const {walkId, cut} = route.params;
  const {mutate, isPending} = useCutWalk(walkId);
  const onError = useFailureSheet(common.deleteFailed);
  // Closes this sheet and the screen beneath it.
  const onSuccess = () => navigation.pop(2);
  return (
    <DeleteSheet
      messages={m}
      isBusy={isPending}
      onConfirm={() => mutate(cut, {onSuccess, onError})}
    />
  );
}
