import fs from 'node:fs';
import {connectNodeSqlite} from '../../scripts/lib/nodeSqlite';
import {openRecords} from '../support/records';
import {ACTS} from './crashWalk';

// Opens the records and goes through the acts, with a dot for each that is done.
// Once the given number of statements has run, it prints "!" and the test kills it
// at a random moment. With no number, it prints how many statements each act took.

const [file, fuse] = process.argv.slice(2);
const real = connectNodeSqlite(file);
let statements = 0;

const counted =
  run =>
  (...args) => {
    if (String(statements++) === fuse) fs.writeSync(1, '!');
    // A little slower, so that the kill lands in this act and not a later one.
    if (statements > Number(fuse)) {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1);
    }
    return run(...args);
  };

async function main() {
  const connection = {
    ...real,
    exec: counted(real.exec),
    run: counted(real.run),
    query: counted(real.query),
  };
  const report = () => fs.writeSync(1, fuse ? '.' : `${statements} `);
  const app = await openRecords({connection});
  report();
  for (const {run} of ACTS) {
    await run(app);
    report();
  }
  if (fuse) setTimeout(() => {}, 10_000);
}

void main();
