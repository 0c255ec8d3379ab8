import {defineMessages} from 'react-intl';
import {faultIn} from '../../../core/storage/faults';
import type {ExportWay} from '../../../device/records/export';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useExport, useLastExportAt} from '../../hooks/records/export';
import {useFailureSheet} from '../../hooks/useFailureSheet';
import {useFormat} from '../../hooks/useFormat';
import {useResetOnLeave} from '../../hooks/useResetOnLeave';
import {adviceOn} from '../../lib/failureMessages';

const m = defineMessages({
  title: {id: 'export.title', defaultMessage: 'Your records'},
  body: {
    id: 'export.body',
    defaultMessage:
      'They are on this phone only. There is no backup, and deleting the app deletes them. An export is a JSON file with your routes and memos, but not your photos.',
  },
  ways: {
    id: 'export.ways',
    defaultMessage:
      'Export sends the file to an app or a phone of your choice.',
  },
  share: {id: 'export.share', defaultMessage: 'Export walk records'},
  saveToFolder: {id: 'export.save', defaultMessage: 'Save to a folder instead'},
  last: {id: 'export.last', defaultMessage: 'Last saved: {date}'},
  progress: {id: 'export.progress', defaultMessage: 'Exporting'},
  saved: {id: 'export.saved', defaultMessage: 'The export is saved.'},
  failed: {id: 'export.failed', defaultMessage: 'The export failed'},
  full: {
    id: 'export.full',
    defaultMessage:
      'There is no room for the file. Free some space, or save the export to a folder on a memory card or a USB drive.',
  },
  skipped: {
    id: 'export.skipped',
    defaultMessage:
      '{count, plural, one {# walk is damaged and was} other {# walks are damaged and were}} left out: {dates}',
  },
});

const advise = (error: unknown) =>
  faultIn(error) === 'full' ? m.full : adviceOn(error);

export function ExportSection() {
  const {t, date, dateTime} = useFormat();
  const lastAt = useLastExportAt();
  const {mutation, percent} = useExport();
  useResetOnLeave(mutation);
  const onError = useFailureSheet(m.failed, advise);
  const {outcome, skipped = []} = mutation.data ?? {};
  const exporting = (way: ExportWay) => ({
    label: t(m[way]),
    disabled: mutation.isPending,
    onPress: () => mutation.mutate(way, {onError}),
  });

  return (
    <Section
      title={t(m.title)}
      note={lastAt ? t(m.last, {date: date(lastAt)}) : undefined}
    >
      <Text variant="detail">{t(m.body)}</Text>
      <Button kind="secondary" icon="ios-share" {...exporting('share')} />
      <Text variant="caption">{t(m.ways)}</Text>
      <Button kind="secondary" icon="save-alt" {...exporting('saveToFolder')} />
      {mutation.isPending && (
        <ProgressBar label={t(m.progress)} percent={percent} />
      )}
      {outcome === 'done' && mutation.variables === 'saveToFolder' && (
        <Notice isCalm text={t(m.saved)} />
      )}
      {skipped.length > 0 && (
        <Notice
          text={t(m.skipped, {
            count: skipped.length,
            dates: skipped.map(dateTime).join('; '),
          })}
        />
      )}
    </Section>
  );
}
