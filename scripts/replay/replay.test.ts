import fs from 'node:fs';
import {stroll} from '../../tests/support/paths';
import {T0} from '../../tests/support/records';
import {scratchFolders} from '../../tests/support/scratch';
import {cell, codeOf, openStandIn} from '../../tests/support/standIn';
import {readFixLog} from './readFixLog';
import {replayFixes} from './replayFixes';

const newFolder = scratchFolders();

function read(text) {
  const file = `${newFolder()}/log.csv`;
  fs.writeFileSync(file, text);
  return readFixLog(file);
}

const HEADER = 't,lat,lon,accuracyM\n';

test.each([
  ['a clean file', `${HEADER}2026-05-13T01:00:00Z,37.5,127.25,8\n`],
  [
    'Windows text',
    '\uFEFFt,lat,lon,accuracyM\r\n2026-05-13T01:00:00Z,37.5,127.25,8',
  ],
  [
    'semicolons',
    't;lat;lon;accuracyM\n2026-05-13T01:00:00Z;37,5;127,25;8\n;;;',
  ],
  [
    'a title',
    `My walk\n\n${HEADER}\n2026-05-13 10:00:00+09:00, 37.5, 127.25, 8`,
  ],
  [
    'other columns',
    'LON\tx\tT\tLat\tACCURACYM\n127.25\t\t2026-05-13T01:00Z\t37.5\t8',
  ],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual([{t: T0, lat: 37.5, lon: 127.25, accuracyM: 8}]);
});

test.each([
  ['line 1: expected a header', 'time,x,y\n1,2,3'],
  ['line 1: no fixes', HEADER],
  [
    'line 1: the accuracyM column is empty',
    `${HEADER}2026-05-13T01:00Z,37,127,`,
  ],
  ['line 2: t is "2026-05-13 10:00"', `${HEADER}2026-05-13 10:00,37,127,8`],
  ['line 2: t is "2026-02-30T01:00Z"', `${HEADER}2026-02-30T01:00Z,37,127,8`],
  ['line 3: lat is "north"', `${HEADER}\n2026-05-13T01:00Z,north,127,8`],
  ['line 2: accuracyM is ""', `${HEADER}2026-05-13T01:00Z,37,127`],
  ['line 2: it has more fields', `${HEADER}2026-05-13T01:00Z,37,5,127,25,8`],
])('refuses a file with "%s"', (cause, text) => {
  expect(() => read(text)).toThrow(`log.csv: ${cause}`);
});

test('a fix dated years ahead costs only itself', async () => {
  const fixes = stroll(cell(1), T0, 41);
  fixes[3].t += 1e11;
  const {walks} = JSON.parse(await replayFixes(fixes, openStandIn()));
  expect(walks).toMatchObject([
    {state: 'ended', activeSec: 400, newDongCodes: [codeOf(1), codeOf(2)]},
  ]);
  expect(walks[0].distanceM).toBeCloseTo(600, 0);
});
