import {fireEvent, screen} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';
import fs from 'node:fs';
import {NativeModules} from 'react-native';
import {Directory, File, files} from '../fakes/fileSystem';
import {album} from '../fakes/images';
import {disk} from '../fakes/sqlite';
import {storedBytesOf} from '../support/damage';
import {stroll} from '../support/paths';
import {T0} from '../support/records';
import {cell} from '../support/standIn';
import {
  count,
  deleteAll,
  gate,
  kill,
  launch,
  openTab,
  press,
  seed,
  settle,
} from './phone';
import {filesHolding, filesIn, photoFiles} from './storage';

const SECRET = stroll(cell(1), T0 - 9e6, 41);
const TRACES = ['비밀 메모', storedBytesOf(SECRET[20]), '11x11', 'exif'];
const traces = () => TRACES.flatMap(filesHolding);

async function addPhoto(image) {
  album.picks = [image];
  await press('Camera');
}

/** Two walks with a photo each, an export, and an original that a kill left behind. */
beforeEach(async () => {
  await seed([SECRET, stroll(cell(5), T0 - 5e6, 3)]);
  await launch();
  await press(/0.03 km/);
  await addPhoto('22x22');
  await press('Back');
  await press(/0.60 km/);
  fireEvent.changeText(screen.getByPlaceholderText(/remember/), '비밀 메모');
  await addPhoto('11x11');
  await press('Back');
  await openTab('Settings');
  await press('Export walk records');
  await openTab('Home');
  new File(files.root, 'cache/ImagePicker/original.jpg').create({
    intermediates: true,
  });
  fs.writeFileSync(`${files.root}/cache/ImagePicker/original.jpg`, 'exif');
});

afterEach(() => removal?.mockRestore());
let removal;

async function deleteSecretWalk() {
  await press(/0.60 km/);
  await press('Delete');
  await press('Delete walk');
}

/** Lets a deletion commit, and nothing after it happen. */
function breakCleanUp() {
  const fail = () => {
    throw new Error('cut short');
  };
  removal = jest.spyOn(Object.getPrototypeOf(Directory.prototype), 'delete');
  removal.mockImplementation(fail);
  NativeModules.RNMBXModule.clearData.mockImplementationOnce(fail);
  disk.beforeStatement = sql => /VACUUM|wal_checkpoint/.test(sql) && fail();
}

test('deleting a walk leaves no trace of it in any file, and spares the other', async () => {
  expect(TRACES.filter(trace => filesHolding(trace).length)).toEqual(TRACES);
  await deleteSecretWalk();
  expect(traces()).toEqual([]);
  expect(filesIn('cache')).toEqual([]);
  expect(photoFiles()).toHaveLength(1);
});

test.each([
  ['Delete all', deleteAll, 0, 2],
  ['deleting a walk', deleteSecretWalk, 1, 0],
])(
  '%s succeeds though its clean-up fails, and the next launch finishes it',
  async (_, remove, walksLeft, tileClearings) => {
    breakCleanUp();
    await remove();
    expect(screen.queryByText(/could not be deleted/)).toBeNull();
    expect(await count('walks')).toBe(walksLeft);
    expect(traces()).not.toEqual([]);

    await kill();
    removal.mockRestore();
    disk.beforeStatement = () => {};
    await launch();
    expect(traces()).toEqual([]);
    expect(photoFiles()).toHaveLength(walksLeft);
    expect(NativeModules.RNMBXModule.clearData).toHaveBeenCalledTimes(
      tileClearings,
    );
    expect(await count(`settings WHERE name GLOB 'owed:*'`)).toBe(0);
    NativeModules.RNMBXModule.clearData.mockReset();
  },
);

test('a deletion that fails says so, and removes nothing', async () => {
  disk.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('SQLITE_MISUSE: bad parameter');
  };
  await deleteSecretWalk();
  expect(screen.getByText('That could not be deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/SQLITE/)).toBeNull();
  expect(photoFiles()).toHaveLength(2);
});

test('a deletion during an export leaves that file whole', async () => {
  const sheet = gate();
  shareAsync.mockImplementationOnce(sheet.wait);
  await openTab('Settings');
  await press('Export walk records');
  await openTab('Home');
  await deleteSecretWalk();

  const file = shareAsync.mock.lastCall[0];
  expect(JSON.parse(fs.readFileSync(file, 'utf8')).walks).toHaveLength(2);
  await sheet.open();
});

test('a photo that is being copied outlives the deletion of another walk', async () => {
  const decoding = gate();
  album.beforeDecoding = decoding.wait;
  await press(/0.03 km/);
  await addPhoto('33x33');
  await press('Back');
  await deleteSecretWalk();
  await decoding.open();
  await settle();

  expect(filesHolding('33x33')).toHaveLength(1);
  expect(await count('photos')).toBe(2);
  expect(traces()).toEqual([]);
});
