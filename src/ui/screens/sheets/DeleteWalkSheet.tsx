import {defineMessages} from 'react-intl';
import {useDeleteWalk} from '../../hooks/records/deletion';
import type {ScreenProps} from '../../routes/params';
import {DeleteSheet} from './DeleteSheet';

const m = defineMessages({
  title: {id: 'deleteWalk.title', defaultMessage: 'Delete this walk?'},
  body: {
    id: 'deleteWalk.body',
    defaultMessage:
      'Its route, memo and photos are deleted for good. So are any dongs and badges that you have only from this walk.',
  },
  confirm: {id: 'deleteWalk.confirm', defaultMessage: 'Delete walk'},
});

export function DeleteWalkSheet({route}: ScreenProps<'DeleteWalk'>) {
  const {mutate, isPending} = useDeleteWalk(route.params.walkId);
  return <DeleteSheet messages={m} isBusy={isPending} onConfirm={mutate} />;
}
