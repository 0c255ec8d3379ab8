const {spawnSync} = require('node:child_process');
const {getDefaultConfig} = require('expo/metro-config');

// Every bundle passes through here, also those that Gradle and Xcode start.
const {status} = spawnSync(
  process.execPath,
  [require.resolve('tsx/cli'), 'scripts/build-boundaries.ts'],
  {cwd: __dirname, stdio: 'inherit'},
);
if (status !== 0) throw new Error('The boundary pack could not be built.');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pack', 'wasm');

module.exports = config;
