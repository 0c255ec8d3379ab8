import {defineMessages} from 'react-intl';

/** What is wrong with location, and what to do about it. */
export const locationProblems = defineMessages({
  denied: {
    id: 'locationProblem.denied',
    defaultMessage:
      'A walk needs your location to draw its route and find its dongs. Allow location in settings. It never leaves this phone.',
  },
  approximate: {
    id: 'locationProblem.approximate',
    defaultMessage:
      'Approximate location cannot tell one dong from the next. Turn on precise location in settings.',
  },
  switchedOff: {
    id: 'locationProblem.switchedOff',
    defaultMessage: 'Location is switched off. Turn it on in settings.',
  },
  failed: {
    id: 'locationProblem.failed',
    defaultMessage:
      'Check that location is on and that the phone has free space, then try again.',
  },
});
