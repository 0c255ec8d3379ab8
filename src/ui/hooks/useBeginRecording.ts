import {useMutation} from '@tanstack/react-query';
import {obstacleIn} from '../../device/location/types';
import {useServices} from '../contexts/services';
import type {RecordingIntent, Routes} from '../navigation/routes';
import {
  useAppNavigation,
  useOpenAboveTabs,
} from '../navigation/useAppNavigation';

/**
 * Starts or resumes recording, once location is in order, and opens Active Walk.
 * The system's first prompt comes only after our own explanation.
 */
export function useBeginRecording(
  intent: RecordingIntent,
  {isExplained = false} = {},
) {
  const {location, recorder} = useServices();
  const navigation = useAppNavigation();
  const openAboveTabs = useOpenAboveTabs();

  const showProblem = (problem: Routes['LocationProblem']) =>
    isExplained
      ? navigation.replace('LocationProblem', problem)
      : navigation.navigate('LocationProblem', problem);

  return useMutation({
    async mutationFn() {
      let status = await location.check();
      if (status === 'unasked' && !isExplained) {
        return navigation.navigate('LocationIntro', {intent});
      }
      if (obstacleIn(status) && status !== 'switchedOff') {
        status = await location.request();
      }
      const obstacle = obstacleIn(status);
      if (obstacle) return showProblem({obstacle});

      await recorder[intent]();
      openAboveTabs('ActiveWalk');
    },
    onError: error => showProblem({obstacle: 'failed', reason: error.message}),
  });
}
