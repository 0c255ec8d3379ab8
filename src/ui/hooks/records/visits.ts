import {useMutation} from '@tanstack/react-query';
import {toCoverage} from '../../../core/progress/coverage';
import {
  countVisits,
  listNewDongs,
  listVisitedCodes,
  markAnnounced,
  readVisit,
} from '../../../core/progress/visits';
import {useServices} from '../../contexts/services';
import {useRecords, useRefreshRecords} from './useRecords';

export const useVisitCount = () => useRecords(['visitCount'], countVisits);

export function useCoverage() {
  const {boundaries} = useServices();
  return useRecords(['coverage'], async sql =>
    toCoverage(boundaries, await listVisitedCodes(sql)),
  );
}

export const useVisit = (dongCode: string) =>
  useRecords(['visit', dongCode], sql => readVisit(sql, dongCode));

/** The dongs that a walk was the first to enter. */
export function useNewDongs(walkId: string) {
  const {boundaries} = useServices();
  return useRecords(['newDongs', walkId], async sql =>
    (await listNewDongs(sql, walkId)).flatMap(
      ({code}) => boundaries.dongByCode(code) ?? [],
    ),
  );
}

/** The codes of those whose toast is still to be shown. */
export const useUnannounced = (walkId: string) =>
  useRecords(['unannounced', walkId], async sql =>
    (await listNewDongs(sql, walkId))
      .filter(dong => !dong.announced)
      .map(dong => dong.code),
  );

export function useMarkAnnounced() {
  const {db} = useServices();
  const refresh = useRefreshRecords();
  return useMutation({
    mutationFn: (code: string) => db.write(sql => markAnnounced(sql, code)),
    onSuccess: () => refresh('unannounced'),
  });
}
