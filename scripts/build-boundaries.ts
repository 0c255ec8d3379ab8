import {parseArgs} from 'node:util';
import {ensurePack} from './boundaries/ensurePack';
import {projectPackOptions} from './boundaries/settings';
import {runCommand} from './lib/command';

runCommand(async () => {
  const {values} = parseArgs({
    options: {offline: {type: 'boolean'}},
  });
  const options = projectPackOptions();
  await ensurePack({
    ...options,
    mayDownload: options.mayDownload && !values.offline,
  });
});
