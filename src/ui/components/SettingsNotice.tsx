import type {LocationStatus} from '../../device/location/types';
import {useServices} from '../contexts/services';
import {useFormat} from '../hooks/useFormat';
import {common} from '../lib/commonMessages';
import {Notice} from './Notice';

type Props = {text: string; status?: LocationStatus};

/** A warning that the system's settings can put right. */
export function SettingsNotice({text, status}: Props) {
  const {t} = useFormat();
  const {openSettings} = useServices().location;
  const action = openSettings && {
    label: t(common.openSettings),
    onPress: () => void openSettings(status),
  };
  return <Notice text={text} action={action ?? undefined} />;
}
