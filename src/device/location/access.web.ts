import type {LocationAccess, LocationStatus} from './types';

const STATUS = {
  granted: 'whileUsing',
  prompt: 'unasked',
  denied: 'denied',
} as const;

const permission = () => navigator.permissions.query({name: 'geolocation'});

const check = async () => STATUS[(await permission()).state];

/** Asking for a position is the only way to show the prompt. */
async function request(): Promise<LocationStatus> {
  const status = await permission();
  return new Promise(resolve => {
    // The answer can come long before any position does.
    status.onchange = () => resolve(STATUS[status.state]);
    navigator.geolocation.getCurrentPosition(
      () => resolve('whileUsing'),
      ({code, PERMISSION_DENIED}) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'whileUsing'),
    );
  });
}

export const locationAccess: LocationAccess = {
  check,
  hasMoreToAsk: () => Promise.resolve(false),
  request,
  openSettings: null,
};
