import path from 'node:path';
import {ensurePack} from './boundaries/ensurePack';
import {openPack} from './boundaries/openPack';
import {projectPackOptions} from './boundaries/settings';
import {runCommand} from './lib/command';
import {readFixLog} from './replay/readFixLog';
import {replayFixes} from './replay/replayFixes';

runCommand(async () => {
  const files = process.argv.slice(2);
  if (!files.length) throw new Error('Usage: npm run -s replay -- FILE...');

  await ensurePack(projectPackOptions());
  const boundaries = openPack();
  for (const file of files) {
    // npm moves to the project's root, and says where it was called from.
    const fixes = readFixLog(path.resolve(process.env.INIT_CWD ?? '', file));
    console.log(await replayFixes(fixes, boundaries));
  }
});
