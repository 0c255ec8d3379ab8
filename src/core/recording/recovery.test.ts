import {recover} from './recovery';

const MINUTE = 60_000;

test.each([
  ['revived at once', 2, [2], false, {then: 'goOn', aliveUntil: 2}],
  [
    'revived after 6 minutes',
    6,
    [6],
    false,
    {then: 'pauseUntil', aliveUntil: 0, backAt: 6},
  ],
  [
    'revived after 30 minutes',
    30,
    [30],
    false,
    {then: 'pauseUntil', aliveUntil: 0, backAt: 30},
  ],
  ['revived after 31 minutes', 31, [31], false, {then: 'hold', aliveUntil: 0}],
  [
    'revived with the whole silence queued',
    6,
    [2, 4, 6],
    false,
    {then: 'goOn', aliveUntil: 6},
  ],
  [
    'revived next morning with a queue',
    600,
    [1, 2, 600],
    false,
    {then: 'hold', aliveUntil: 2},
  ],
  [
    'revived by a fix with a wrong date',
    6,
    [9999],
    false,
    {then: 'pauseUntil', aliveUntil: 0, backAt: 6},
  ],
  ['opened by the walker at once', 1, [], true, {then: 'hold', aliveUntil: 0}],
  [
    'opened by the walker, with a queue',
    20,
    [1, 20],
    true,
    {then: 'hold', aliveUntil: 1},
  ],
])('a walk that is %s', (_, now, times, canAsk, expected) => {
  const {then, aliveUntil, backAt} = recover({
    aliveAt: 0,
    now: now * MINUTE,
    fixTimes: times.map(minutes => minutes * MINUTE),
    canAsk,
  });
  expect({
    then,
    aliveUntil: aliveUntil / MINUTE,
    backAt: backAt && backAt / MINUTE,
  }).toEqual(expected);
});
