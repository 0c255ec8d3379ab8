import fs from 'node:fs';
import {openRecords} from '../support/records';
import {crashBatches} from './crashWalk';

// Records until it is killed, and prints one dot for each batch it has stored.

async function main() {
  const {recorder, feed} = await openRecords({file: process.argv[2]});
  await recorder.start();
  for (const batch of crashBatches()) {
    await feed(batch);
    fs.writeSync(1, '.');
  }
  setTimeout(() => {}, 10_000);
}

void main();
