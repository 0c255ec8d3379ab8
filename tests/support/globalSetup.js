require('tsx/cjs');
const {standInPack} = require('../../scripts/boundaries/ensurePack');
const {writeAtomically} = require('../../scripts/lib/files');
const {STAND_IN_FILE} = require('./standIn');

module.exports = () => {
  process.env.TZ = 'Asia/Seoul';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  writeAtomically(STAND_IN_FILE, standInPack());
};
