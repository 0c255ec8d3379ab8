import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState, type ReactNode} from 'react';
import {defineMessages} from 'react-intl';
import {withRoom} from '../../../device/records/cleanUp';
import {OpenElsewhereError, type GetServices} from '../../../device/services';
import {Button} from '../../components/Button';
import {FullScreenMessage} from '../../components/FullScreenMessage';
import {Loading} from '../../components/Loading';
import {ProgressBar} from '../../components/ProgressBar';
import {ReadFailure} from '../../components/ReadFailure';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {openSession, type Session} from '../../session';

const m = defineMessages({
  upgradeTitle: {
    id: 'launch.upgradeTitle',
    defaultMessage: 'Updating your records',
  },
  upgradeBody: {
    id: 'launch.upgradeBody',
    defaultMessage:
      'Your walks are being brought up to date for this version of the app. Every walk stays, and you can close the app at any time.',
  },
  elsewhereTitle: {
    id: 'launch.elsewhereTitle',
    defaultMessage: 'Already open in another tab',
  },
  elsewhereBody: {
    id: 'launch.elsewhereBody',
    defaultMessage:
      'Only one tab can use your records. Close the other one, then try again.',
  },
});

type Stage =
  | {name: 'opening'}
  | {name: 'upgrading'; percent: number}
  | {name: 'failed'; error: unknown}
  | {name: 'open'; session: Session};

type Props = {
  getServices: GetServices;
  /** The records open while the fonts load; nothing is drawn before those. */
  canDraw: boolean;
  children: (session: Session) => ReactNode;
};

export function Launch({getServices, canDraw, children}: Props) {
  const {t} = useFormat();
  const [stage, setStage] = useState<Stage>({name: 'opening'});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let percent = -1;
    function showProgress(fraction: number) {
      if (Math.floor(fraction * 100) === percent) return;
      percent = Math.floor(fraction * 100);
      setStage({name: 'upgrading', percent});
    }
    // A new format is written at the first launch, on a full phone too.
    const opening = withRoom(getServices).then(services =>
      openSession(services, showProgress),
    );
    opening.then(
      session => setStage({name: 'open', session}),
      (error: unknown) => setStage({name: 'failed', error}),
    );
    return () => void opening.then(session => session.close()).catch(() => {});
  }, [getServices, attempt]);

  const hasContent = canDraw && stage.name !== 'opening';
  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  function retry() {
    setStage({name: 'opening'});
    setAttempt(attempt + 1);
  }

  if (!hasContent) return <Loading />;
  if (stage.name === 'open') return children(stage.session);
  if (stage.name === 'upgrading') {
    const title = t(m.upgradeTitle);
    return (
      <FullScreenMessage icon="map" title={title} body={t(m.upgradeBody)}>
        <ProgressBar label={title} percent={stage.percent} />
      </FullScreenMessage>
    );
  }
  return stage.error instanceof OpenElsewhereError ? (
    <FullScreenMessage
      icon="tab"
      title={t(m.elsewhereTitle)}
      body={t(m.elsewhereBody)}
    >
      <Button label={t(common.retry)} onPress={retry} />
    </FullScreenMessage>
  ) : (
    <ReadFailure error={stage.error} onRetry={retry} />
  );
}
