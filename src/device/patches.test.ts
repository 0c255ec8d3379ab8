import {execSync} from 'node:child_process';
import fs from 'node:fs';

// Native code cannot run here, so these read the sources that a phone build compiles.

const kotlin = (library, file) =>
  fs.readFileSync(
    `node_modules/${library}/android/src/main/java/expo/modules/${file}.kt`,
    'utf8',
  );

test('Android passes on a fix that is dated before the last one', () => {
  const consumer = kotlin(
    'expo-location',
    'location/taskConsumers/LocationTaskConsumer',
  );
  expect(consumer.match(/timestamp \S+ sLastTimestamp/g)).toEqual(
    Array(2).fill('timestamp != sLastTimestamp'),
  );
});

test('an Android file handle keeps its descriptor from being finalised', () => {
  expect(
    kotlin('expo-file-system', 'filesystem/FileSystemFileHandle'),
  ).toContain('FileSystemFileHandle(channel, mode, pfd)');
});

test('Gradle compiles both, and does not take their prebuilt copies', () => {
  const resolved = execSync(
    'npx expo-modules-autolinking resolve --platform android --json',
  );
  expect(JSON.parse(String(resolved)).configuration).toEqual({
    buildFromSource: ['expo-file-system', 'expo-location'],
  });
});
