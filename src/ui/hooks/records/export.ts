import {useMutation} from '@tanstack/react-query';
import {lightFormat} from 'date-fns/lightFormat';
import {useState} from 'react';
import {exportRecords} from '../../../core/storage/export';
import {readSetting, writeSetting} from '../../../core/storage/settings';
import {outbox} from '../../../device/outbox/outbox';
import {useServices} from '../../contexts/services';
import {useRecords, useRefreshRecords} from './useRecords';

export const useLastExportAt = () =>
  useRecords(['lastExportAt'], sql => readSetting(sql, 'lastExportAt'));

export function useExport() {
  const {db, boundaries, clock} = useServices();
  const refresh = useRefreshRecords();
  const [percent, setPercent] = useState(0);

  const mutation = useMutation({
    async mutationFn(way: 'share' | 'saveToFolder') {
      setPercent(0);
      const exportedAt = clock.now();
      const outcome = await outbox[way]({
        name: `walks-${lightFormat(exportedAt, 'yyyy-MM-dd-HHmmss')}.json`,
        mimeType: 'application/json',
        fill: write =>
          exportRecords(db, {
            exportedAt,
            boundaryVersion: boundaries.version,
            write,
            onProgress: fraction => setPercent(Math.floor(fraction * 100)),
          }),
      });
      if (outcome === 'done') {
        await db.write(sql => writeSetting(sql, 'lastExportAt', exportedAt));
        await refresh('lastExportAt');
      }
      return outcome;
    },
  });
  return {mutation, percent};
}
