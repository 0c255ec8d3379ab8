import {getErrorMessage} from 'react-error-boundary';
import {defineMessages} from 'react-intl';
import {useFormat} from '../hooks/useFormat';
import {common} from '../lib/commonMessages';
import {Button} from './Button';
import {FullScreenMessage} from './FullScreenMessage';
import {Text} from './Text';

const m = defineMessages({
  title: {
    id: 'readFailure.title',
    defaultMessage: 'Your records could not be opened',
  },
  body: {
    id: 'readFailure.body',
    defaultMessage:
      'Nothing has been deleted. If the phone is full, free some space, then try again.',
  },
});

export function ReadFailure(props: {error: unknown; onRetry: () => void}) {
  const {t} = useFormat();
  return (
    <FullScreenMessage icon="error-outline" title={t(m.title)} body={t(m.body)}>
      <Text variant="caption" selectable>
        {getErrorMessage(props.error)}
      </Text>
      <Button label={t(common.retry)} onPress={props.onRetry} />
    </FullScreenMessage>
  );
}
