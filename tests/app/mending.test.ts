import {fireEvent, screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {createIntl} from 'react-intl';
import english from '../../messages/en.json';
import korean from '../../messages/ko.json';
import {disk} from '../fakes/sqlite';
import {files} from '../fakes/fileSystem';
import {stroll} from '../support/paths';
import {openRecords, T0} from '../support/records';
import {cell} from '../support/standIn';
import {Trip} from '../support/trips';
import {
  becomeAndroid,
  count,
  databaseFile,
  jump,
  kill,
  launch,
  openTab,
  press,
  seed,
  setLanguage,
  settle,
  stored,
  walk,
} from './phone';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** Whether the database's files hold this point's longitude, as SQLite writes it. */
function isOnDisk({lon}) {
  const bytes = Buffer.alloc(4);
  bytes.writeInt32BE(Math.round(lon * 1e7));
  return ['', '-wal']
    .map(suffix => databaseFile() + suffix)
    .some(file => fs.existsSync(file) && fs.readFileSync(file).includes(bytes));
}

async function offerFile(change = text => text) {
  const old = await openRecords();
  await old.walk(stroll(cell(1), T0 - 9 * DAY, 61));
  await old.walk(stroll(cell(2), T0 - 8 * DAY, 700));
  files.pickedFile = `${files.root}/walks.json`;
  fs.writeFileSync(files.pickedFile, change(await old.exportJson()));
}

describe.each([
  ['en', english],
  ['ko', korean],
])('in %s', (locale, messages) => {
  const intl = createIntl({locale, messages});
  const say = (id, values?) => intl.formatMessage({id}, values);
  const clock = (at, options = {}) =>
    intl.formatDate(at, {hour: 'numeric', minute: '2-digit', ...options});
  beforeEach(() => setLanguage(locale));

  /** 17 minutes on foot, a bus home and an evening indoors. */
  async function forgetToEnd() {
    const trip = new Trip(cell(1), 3)
      .walk(1420)
      .bus(5)
      .under('indoors')
      .stand(2400);
    const fixes = trip.fixes(T0, 10);
    await launch();
    await press(say('home.start'));
    await walk(fixes);
    return fixes;
  }
  const endEarlier = minute =>
    say('endWalk.endAt', {time: clock(T0 + minute * 60_000)});

  test('a forgotten walk can end where the walking did', async () => {
    const fixes = await forgetToEnd();
    expect(isOnDisk(fixes.at(-1))).toBe(true);
    await press(say('common.end'));
    await press(endEarlier(17));

    expect(screen.getByText(/^0:17:/)).toBeOnTheScreen();
    expect(await count('visits')).toBe(2);
    expect(isOnDisk(fixes.at(-1))).toBe(false);
  });

  test('the resume prompt dates its walk, and offers the same', async () => {
    await forgetToEnd();
    await kill();
    jump(12 * HOUR);
    await launch();
    expect(
      screen.getByText(new RegExp(`2026.*${clock(T0).replace(/\s/g, '\\s')}`)),
    ).toBeOnTheScreen();
    await press(endEarlier(17));
    expect(screen.getByText(/^0:17:/)).toBeOnTheScreen();
  });

  test('the resume prompt offers Discard for a walk with no route', async () => {
    await launch();
    await press(say('home.start'));
    await kill();
    await launch();
    await press(say('endWalk.discard'));
    expect(await count('walks')).toBe(0);
  });

  test('a stretch is cut out, and a later walk inherits its dong', async () => {
    const fixes = stroll(cell(1), T0 - 2 * DAY, 121);
    await seed([fixes, stroll(cell(2), T0 - DAY, 5)]);
    await launch();
    await press(/1\.80/);
    await press(say('title.cutWalk'));
    expect(
      screen.getByRole('button', {name: say('cutWalk.cut')}),
    ).toBeDisabled();

    const label = (id, stop) =>
      say(id, {time: clock(fixes[stop].t, {second: '2-digit'})});
    fireEvent(
      screen.getByLabelText(label('cutWalk.from', 0)),
      'valueChange',
      20,
    );
    fireEvent(
      screen.getByLabelText(label('cutWalk.to', 20)),
      'valueChange',
      99,
    );
    await press(say('cutWalk.later', {label: label('cutWalk.to', 99)}));
    expect(screen.getByText('0.60 km')).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(say('cutWalk.lost', {names: '.*2'}))),
    ).toBeOnTheScreen();
    expect(await count('points')).toBe(126);

    await press(say('cutWalk.cut'));
    await press(say('confirmCut.confirm'));
    expect(screen.getByText(say('memo.title'))).toBeOnTheScreen();
    expect(screen.getByText('0:06:40')).toBeOnTheScreen();
    expect(await stored('SELECT walk FROM visits ORDER BY dong')).toEqual([
      {walk: 1},
      {walk: 2},
      {walk: 1},
    ]);
    expect(fixes.slice(21, 100).filter(isOnDisk)).toEqual([]);
  });

  test('an export is imported once, with a word about photos', async () => {
    await seed([stroll(cell(1), T0 - DAY, 5)]);
    await offerFile();
    await launch();
    await openTab(say('title.settings'));
    expect(screen.getByText(say('import.body'))).toBeOnTheScreen();
    await press(say('import.start'));
    expect(
      screen.getByText(say('import.done', {added: 2, known: 0})),
    ).toBeOnTheScreen();
    await press(say('import.start'));
    expect(
      screen.getByText(say('import.done', {added: 0, known: 2})),
    ).toBeOnTheScreen();

    expect(await count(`badges WHERE id IN ('dongs:10', 'distance:10')`)).toBe(
      2,
    );
    expect(await count('visits WHERE walk = 1')).toBe(0);
    expect(fs.existsSync(`${files.root}/cache/picked-copy`)).toBe(false);
    await openTab(say('title.home'));
    expect(screen.getAllByText(/km · /)).toHaveLength(3);
  });

  test.each([
    ['import.truncated', text => text.slice(0, -2000), 1],
    ['import.foreign', () => 'GIF89a', 0],
  ])('a bad file gets %s', async (id, spoil, added) => {
    await offerFile(spoil);
    await launch();
    await openTab(say('title.settings'));
    await press(say('import.start'));
    expect(
      screen.getByText(say('import.stopped', {cause: say(id), added})),
    ).toBeOnTheScreen();
    expect(await count('walks')).toBe(added);
  });
});

test('on Android the walker’s own file is left alone', async () => {
  becomeAndroid();
  await offerFile();
  await launch();
  await openTab('Settings');
  await press('Import walk records');
  expect(await count('walks')).toBe(2);
  expect(fs.existsSync(files.pickedFile)).toBe(true);
});

test('badges that an import could not write are written at the next launch', async () => {
  await offerFile();
  await launch();
  await openTab('Settings');
  disk.beforeStatement = sql => {
    if (sql.includes('INTO badges'))
      throw new Error('database or disk is full');
  };
  await press('Import walk records');
  await kill();
  expect(await count('badges')).toBe(0);

  disk.beforeStatement = () => {};
  await launch();
  await settle();
  expect(await count(`badges WHERE id = 'distance:10'`)).toBe(1);
});
