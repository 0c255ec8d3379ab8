import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import type {Boundaries} from '../src/core/boundaries/pack';
import {listVisitedCodes} from '../src/core/progress/visits';
import {ensurePack} from './boundaries/ensurePack';
import {openPack} from './boundaries/openPack';
import {projectPackOptions} from './boundaries/settings';
import {runCommand} from './lib/command';
import {projectPath} from './lib/files';
import {readFixLog} from './replay/readFixLog';
import {replayFixes} from './replay/replayFixes';

// Scores the recorder on generated logs that it has never seen.

const GENERATOR = projectPath('../shared/tracks/generate.mjs');
const SEEDS = 20;

type Expected = {
  trueM: number;
  minM: number;
  maxM: number;
  mustFill: string[];
  mayFill: string[];
};
type Exported = {walks: {distanceM: number; newDongCodes: string[]}[]};

async function score(file: string, expected: Expected, boundaries: Boundaries) {
  let shown: string[] = [];
  let toasts = 0;
  const json = await replayFixes(
    readFixLog(file),
    boundaries,
    ({db, recorder}) =>
      recorder.watch(
        ({changedRecords}) => {
          if (!changedRecords) return;
          void db.read(listVisitedCodes).then(codes => {
            toasts += codes.filter(code => !shown.includes(code)).length;
            shown = codes;
          });
        },
        {withRoute: false},
      ),
  );
  const {distanceM, newDongCodes} = (JSON.parse(json) as Exported).walks[0]!;
  const {trueM, minM, maxM, mustFill, mayFill} = expected;
  const passes =
    distanceM >= minM &&
    distanceM <= maxM &&
    mustFill.every(code => newDongCodes.includes(code)) &&
    newDongCodes.every(code => [...mustFill, ...mayFill].includes(code));
  if (!passes) console.error(`Failed: ${file}`);
  const takenBack = toasts - newDongCodes.length;
  return {logs: 1, passed: Number(passes), distanceM, trueM, toasts, takenBack};
}

type Score = Awaited<ReturnType<typeof score>>;

function report(label: string, scores: Score[]) {
  const sum = (name: keyof Score) =>
    scores.reduce((total, each) => total + each[name], 0);
  const percent = (part: number, whole: number) =>
    `${((part / whole) * 100).toFixed(1)}%`;
  console.log(
    `${label}: ${sum('passed')} of ${sum('logs')} pass (${percent(sum('passed'), sum('logs'))});`,
    `distance ${percent(sum('distanceM') - sum('trueM'), sum('trueM'))} off;`,
    `${sum('takenBack')} of ${sum('toasts')} toasts taken back (${percent(sum('takenBack'), sum('toasts'))})`,
  );
}

runCommand(async () => {
  const [prefix] = process.argv.slice(2);
  if (!prefix)
    throw new Error('Usage: npx tsx scripts/check-rules.ts SEED_PREFIX');
  await ensurePack(projectPackOptions());
  const boundaries = openPack();

  for (const [label, flags] of [
    ['Plain', []],
    ['Troubled', ['--troubled']],
  ] as const) {
    const scores: Score[] = [];
    for (let seed = 1; seed <= SEEDS; seed++) {
      const folder = projectPath(`.cache/logs/${prefix}${seed}-${label}`);
      execFileSync(process.execPath, [
        GENERATOR,
        prefix + seed,
        folder,
        ...flags,
      ]);
      const logs = JSON.parse(
        fs.readFileSync(path.join(folder, 'expected.json'), 'utf8'),
      ) as Record<string, Expected>;
      for (const [name, expected] of Object.entries(logs)) {
        scores.push(await score(path.join(folder, name), expected, boundaries));
      }
    }
    report(label, scores);
  }
});
