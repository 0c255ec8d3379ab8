import type {LocationAccess, LocationStatus} from './types';

const STATUS = {
  granted: 'whileUsing',
  prompt: 'unasked',
  denied: 'denied',
} as const;

async function check(): Promise<LocationStatus> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return STATUS[state];
}

function request(): Promise<LocationStatus> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('whileUsing'),
      error =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'whileUsing',
        ),
      // Only the prompt is wanted, not a position. At 0 there is no prompt.
      {timeout: 1},
    ),
  );
}

export const locationAccess: LocationAccess = {
  check,
  request,
  openSettings: null,
};
