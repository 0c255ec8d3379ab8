import {useState} from 'react';
import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useDeleteAll} from '../../hooks/records/deletion';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import type {ScreenProps} from '../../routes/params';
import {DeleteSheet} from './DeleteSheet';

const first = defineMessages({
  title: {id: 'deleteAll.title', defaultMessage: 'Delete all records?'},
  body: {
    id: 'deleteAll.body',
    defaultMessage:
      'Every walk, dong, badge, memo and photo is deleted from this phone, and any walk in progress stops.',
  },
  confirm: {id: 'deleteAll.confirm', defaultMessage: 'Delete all'},
});

const last = defineMessages({
  title: {id: 'deleteAll.lastTitle', defaultMessage: 'This cannot be undone'},
  body: {
    id: 'deleteAll.lastBody',
    defaultMessage: 'There is no backup from which to restore your records.',
  },
  confirm: {id: 'deleteAll.lastConfirm', defaultMessage: 'Delete for good'},
});

export function DeleteAllSheet({navigation}: ScreenProps<'DeleteAll'>) {
  const {t} = useFormat();
  const [isSure, setIsSure] = useState(false);
  const {mutate, isPending} = useDeleteAll();
  if (!isSure) {
    return <DeleteSheet messages={first} onConfirm={() => setIsSure(true)} />;
  }

  // The buttons change places, so that a double tap cannot answer both questions.
  return (
    <Sheet
      icon="delete-forever"
      title={t(last.title)}
      body={t(last.body)}
      dismissLabel={null}
    >
      <Button
        label={t(common.cancel)}
        kind="secondary"
        disabled={isPending}
        onPress={() => navigation.goBack()}
      />
      <Button
        label={t(last.confirm)}
        kind="danger"
        isBusy={isPending}
        onPress={mutate}
      />
    </Sheet>
  );
}
