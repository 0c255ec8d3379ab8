import {useMutation} from '@tanstack/react-query';
import {obstacleIn} from '../../device/location/types';
import {ensureRecordable} from '../../device/records/cleanUp';
import {useServices} from '../contexts/services';
import type {RecordingIntent, Routes} from '../routes/params';
import {useAppNavigation, useOpenAboveTabs} from '../routes/useAppNavigation';

/**
 * Starts or resumes recording, once location is in order, and opens Active Walk.
 * The system's first prompt comes only after our own explanation.
 */
export function useBeginRecording(
  intent: RecordingIntent,
  {isExplained = false} = {},
) {
  const services = useServices();
  const {location, recorder} = services;
  const navigation = useAppNavigation();
  const openAboveTabs = useOpenAboveTabs();

  const showProblem = (problem: Routes['LocationProblem']) =>
    isExplained
      ? navigation.replace('LocationProblem', problem)
      : navigation.navigate('LocationProblem', problem);

  return useMutation({
    async mutationFn() {
      let status = await location.check();
      const isNew =
        status === 'unasked' ||
        (status !== 'always' && (await location.hasMoreToAsk()));
      if (isNew && !isExplained) {
        return navigation.navigate('LocationIntro', {intent});
      }
      if (isNew || status === 'denied' || status === 'approximate') {
        status = await location.request();
      }
      const obstacle = obstacleIn(status);
      if (obstacle) return showProblem({obstacle});

      await ensureRecordable(services);
      await recorder[intent]();
      openAboveTabs('ActiveWalk');
    },
    onError: () => showProblem({obstacle: 'failed'}),
  });
}
