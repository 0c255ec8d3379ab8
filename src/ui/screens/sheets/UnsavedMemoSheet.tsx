import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../routes/params';

const m = defineMessages({
  title: {id: 'unsavedMemo.title', defaultMessage: 'This memo is not saved'},
  leave: {id: 'unsavedMemo.leave', defaultMessage: 'Leave without saving'},
  stay: {id: 'unsavedMemo.stay', defaultMessage: 'Back to the memo'},
});

export function UnsavedMemoSheet(props: ScreenProps<'UnsavedMemo'>) {
  const {t} = useFormat();
  return (
    <Sheet
      icon="edit-note"
      title={t(m.title)}
      body={props.route.params.reason}
      dismissLabel={t(m.stay)}
    >
      <Button
        kind="dangerOutline"
        label={t(m.leave)}
        onPress={() => props.navigation.popToTop()}
      />
    </Sheet>
  );
}
