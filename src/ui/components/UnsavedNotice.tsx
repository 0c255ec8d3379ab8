import {defineMessages} from 'react-intl';
import {useLiveWalk} from '../contexts/liveWalk';
import {useFormat} from '../hooks/useFormat';
import {Notice} from './Notice';

const m = defineMessages({
  open: {
    id: 'warning.unsaved',
    defaultMessage:
      'The latest part of this walk is not saved yet. Free some space on the phone; the app keeps trying.',
  },
  ended: {
    id: 'warning.unsavedEnd',
    defaultMessage:
      'Your walk has ended and location is off, but it is not saved yet. Free some space on the phone and leave this app running; it keeps trying.',
  },
});

export function UnsavedNotice() {
  const {t} = useFormat();
  const isUnsaved = useLiveWalk(live => live.isUnsaved);
  const isOpen = useLiveWalk(live => live.walk !== null);
  return isUnsaved && <Notice text={t(isOpen ? m.open : m.ended)} />;
}
