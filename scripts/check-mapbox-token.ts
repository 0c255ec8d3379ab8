import {load} from '@expo/env';
import {projectPath} from './lib/files';
import {runCommand} from './lib/command';

runCommand(() => {
  process.env.NODE_ENV ??= 'development';
  load(projectPath('.'), {silent: true});
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('pk.')) {
    throw new Error(
      'A phone build needs a public Mapbox token (pk.…). Copy .env.template to .env and set EXPO_PUBLIC_MAPBOX_TOKEN.',
    );
  }
});
