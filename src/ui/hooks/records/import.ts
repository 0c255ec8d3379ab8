import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {importFile} from '../../../device/records/import';
import {useServices} from '../../contexts/services';
import {useRefreshRecords} from './useRecords';

/** `added` also counts the walks that came in before a failure. */
export function useImport() {
  const services = useServices();
  const refresh = useRefreshRecords();
  const [percent, setPercent] = useState(0);
  const [added, setAdded] = useState(0);

  const mutation = useMutation({
    async mutationFn() {
      let count = 0;
      setPercent(0);
      try {
        return await importFile(services, (tally, fraction) => {
          count = tally.added;
          setPercent(Math.floor(fraction * 100));
        });
      } finally {
        setAdded(count);
        if (count) void refresh();
      }
    },
  });
  return {mutation, percent, added};
}
