import fs from 'node:fs';
import {evaluateBadges, readAwards} from '../../src/core/progress/badges';
import {readStats} from '../../src/core/progress/stats';
import {stroll} from './paths';
import {openRecords} from './records';
import {cell} from './standIn';

// Reads walks, each with a time zone, from standard input, and prints the
// week's stats and the awards as seen from `now`.

async function main() {
  const {walks, now} = JSON.parse(fs.readFileSync(0, 'utf8'));
  const {db, walk, boundaries} = await openRecords();
  for (const {zone, at} of walks) {
    process.env.TZ = zone;
    await walk(stroll(cell(1), at, 3));
  }
  process.env.TZ = now.zone;
  await db.write(sql => evaluateBadges(sql, boundaries));
  const week = await db.read(sql => readStats(sql, 'week', now.at));
  console.log(JSON.stringify({week, awards: await db.read(readAwards)}));
}

void main();
