import {useMutation} from '@tanstack/react-query';
import {useMemo, useRef, useState} from 'react';
import {defineMessages} from 'react-intl';
import {PixelRatio, StyleSheet, View} from 'react-native';
import type {Coverage} from '../../../core/progress/coverage';
import {localDay} from '../../../core/progress/stats';
import {capturePng} from '../../../device/captureView';
import {outbox} from '../../../device/outbox/outbox';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Loading} from '../../components/Loading';
import {Notice} from '../../components/Notice';
import {Page} from '../../components/Page';
import {SettingsNotice} from '../../components/SettingsNotice';
import {useServices} from '../../contexts/services';
import {useCoverage} from '../../hooks/records/visits';
import {useFailureSheet} from '../../hooks/useFailureSheet';
import {useFormat} from '../../hooks/useFormat';
import {common} from '../../lib/commonMessages';
import {Card} from './Card';
import {CARD, drawCountry} from './drawing';

const m = defineMessages({
  saved: {id: 'shareCard.saved', defaultMessage: 'The card is saved.'},
  denied: {
    id: 'shareCard.denied',
    defaultMessage: 'To save the card, allow adding photos in settings.',
  },
  failed: {
    id: 'shareCard.failed',
    defaultMessage: 'The card could not be made',
  },
});

export function ShareCardScreen() {
  const coverage = useCoverage();
  return coverage ? <ShareCard coverage={coverage} /> : <Loading />;
}

function ShareCard({coverage}: {coverage: Coverage}) {
  const {t} = useFormat();
  const {boundaries, clock} = useServices();
  const [previewWidth, setPreviewWidth] = useState(0);
  const fullSize = useRef<View>(null);
  const drawing = useMemo(
    () => drawCountry(boundaries, coverage.dongs),
    [boundaries, coverage],
  );

  const send = useMutation({
    mutationFn: (way: 'share' | 'saveToPhotos') =>
      outbox[way]({
        name: `dongs-walked-${localDay(clock.now())}.png`,
        mimeType: 'image/png',
        fill: async write => write(await capturePng(fullSize.current!, CARD)),
      }),
    onError: useFailureSheet(m.failed),
  });
  const sending = (way: 'share' | 'saveToPhotos') => ({
    isBusy: send.isPending && send.variables === way,
    disabled: send.isPending,
    onPress: () => send.mutate(way),
  });

  const dock = (
    <>
      {send.data === 'denied' && <SettingsNotice text={t(m.denied)} />}
      {send.data === 'done' && send.variables === 'saveToPhotos' && (
        <Notice isCalm text={t(m.saved)} />
      )}
      <ButtonRow>
        <Button
          icon="ios-share"
          label={t(common.share)}
          {...sending('share')}
        />
        <Button
          kind="secondary"
          icon="save-alt"
          label={t(common.save)}
          {...sending('saveToPhotos')}
        />
      </ButtonRow>
    </>
  );

  return (
    <View style={styles.screen}>
      {/* The copy that is captured: pixel for pixel, hidden under the page. */}
      <View aria-hidden style={styles.backstage}>
        <Card
          ref={fullSize}
          width={CARD.width / PixelRatio.get()}
          coverage={coverage}
          drawing={drawing}
        />
      </View>
      <Page dock={dock}>
        <View
          testID="card-preview"
          style={styles.preview}
          onLayout={event => setPreviewWidth(event.nativeEvent.layout.width)}
        >
          {previewWidth > 0 && (
            <Card width={previewWidth} coverage={coverage} drawing={drawing} />
          )}
        </View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  backstage: {position: 'absolute', pointerEvents: 'none'},
  preview: {
    aspectRatio: CARD.width / CARD.height,
    borderRadius: 16,
    overflow: 'hidden',
  },
});
