import {defineMessages} from 'react-intl';
import {useRemovePhoto} from '../../hooks/records/photos';
import {useFailureSheet} from '../../hooks/useFailureSheet';
import {common} from '../../lib/commonMessages';
import type {ScreenProps} from '../../routes/params';
import {DeleteSheet} from './DeleteSheet';

const m = defineMessages({
  title: {id: 'removePhoto.title', defaultMessage: 'Remove this photo?'},
  body: {
    id: 'removePhoto.body',
    defaultMessage:
      'It is deleted from this app for good. A photo taken with this app’s camera has no other copy; one chosen from your library stays there.',
  },
  confirm: {id: 'removePhoto.confirm', defaultMessage: 'Remove'},
});

export function RemovePhotoSheet(props: ScreenProps<'RemovePhoto'>) {
  const {walkId, photo} = props.route.params;
  const {mutate, isPending} = useRemovePhoto(walkId);
  const onError = useFailureSheet(common.deleteFailed);
  // Closes this sheet and the photo beneath it.
  const onSuccess = () => props.navigation.pop(2);
  return (
    <DeleteSheet
      messages={m}
      isBusy={isPending}
      onConfirm={() => mutate(photo, {onSuccess, onError})}
    />
  );
}
