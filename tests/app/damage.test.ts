import {screen} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import fs from 'node:fs';
import {files} from '../fakes/fileSystem';
import {disk} from '../fakes/sqlite';
import {damagePageOf, storedBytesOf} from '../support/damage';
import {expectConsistent} from '../support/invariants';
import {nextEditionPack} from '../support/nextEdition';
import {offset, stroll} from '../support/paths';
import {T0} from '../support/records';
import {cell, openStandIn} from '../support/standIn';
import {
  count,
  databaseFile,
  deleteAll,
  installPack,
  kill,
  launch,
  openTab,
  press,
  seed,
  startWalk,
  stored,
  walk,
} from './phone';
import {filesHolding} from './storage';

const DAY = 86_400_000;
const from = (north, daysAgo, length) =>
  stroll(offset(cell(1), 0, north), T0 - daysAgo * DAY, length);
const [FIRST, DAMAGED, LAST] = [
  from(0, 3, 11),
  from(9, 2, 401),
  from(18, 1, 61),
];

beforeEach(() => seed([FIRST, DAMAGED, LAST]));

async function exported() {
  await openTab('Settings');
  await press('Export walk records');
  return JSON.parse(fs.readFileSync(shareAsync.mock.lastCall[0], 'utf8'));
}

const expectSound = async () =>
  expect(await stored('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);

describe('with a damaged page in one walk', () => {
  beforeEach(() => damagePageOf(databaseFile(), DAMAGED[200]));

  test('the export holds the others, and names that one', async () => {
    await launch();
    const records = await exported();
    expect(records.walks.map(({points}) => points.length)).toEqual([11, 61]);
    expectConsistent(records, openStandIn());
    expect(
      screen.getByText(/1 walk is damaged.*May 11, 2026/),
    ).toBeOnTheScreen();
  });

  test('its screen says so, and deletes it without a trace', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    await launch();
    await press(/6.00 km/);
    expect(screen.getByText(/route is damaged/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
    await press('Delete');
    await press('Delete walk');

    expect(
      DAMAGED.map(storedBytesOf)
        .filter((_, at) => at % 50 === 0)
        .flatMap(filesHolding),
    ).toEqual([]);
    await expectSound();
    const records = await exported();
    expect(records.walks.map(({points}) => points.length)).toEqual([11, 61]);
    expectConsistent(records, openStandIn());
  });

  test('Delete all works', async () => {
    await launch();
    await deleteAll();
    expect(await count('walks')).toBe(0);
    expect(filesHolding(storedBytesOf(DAMAGED[200]))).toEqual([]);
    await expectSound();
  });

  test('a boundary update still opens the app', async () => {
    fs.writeFileSync(`${files.root}/next.pack`, nextEditionPack());
    installPack(`${files.root}/next.pack`);
    await launch();
    expect(screen.getByText(/\/ 29 dongs/)).toBeOnTheScreen();
    expect(await stored('SELECT DISTINCT edition FROM walks')).toHaveLength(1);
    expect(await count('walks')).toBe(3);
  });
});

test('damage among the newest points does not keep a new walk from being stored', async () => {
  damagePageOf(databaseFile(), LAST.at(-1));
  await startWalk();
  await walk(stroll(cell(9), T0, 11));

  expect(await count('points WHERE walk = 4')).toBe(11);
  expect(await count('points WHERE walk = 2')).toBeGreaterThan(300);
  await expectSound();
});

test('damage in the open walk lets the walker in, to end and delete it', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const path = stroll(cell(9), T0, 301);
  await startWalk();
  await walk(path);
  await kill();
  damagePageOf(databaseFile(), path[150]);
  await launch();
  await press('End');
  await press('Delete');
  await press('Delete walk');

  expect(await count('walks')).toBe(3);
  await expectSound();
});

test('a screen that cannot be read can be closed, and keeps SQLite’s words aside', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await launch();
  disk.beforeStatement = sql => {
    if (sql.includes('memo FROM'))
      throw new Error('database disk image is malformed');
  };
  await press(/6.00 km/);
  expect(screen.getByText(/Part of the records/)).toBeOnTheScreen();
  expect(screen.queryByText(/malformed/)).toBeNull();
  await press('Technical details');
  expect(screen.getByText(/malformed/)).toBeOnTheScreen();

  await press('Close');
  expect(screen.getByText('Start walk')).toBeOnTheScreen();
});
