import fs from 'node:fs';
import {files} from '../fakes/fileSystem';

// What someone who could read the app's folders would find.

export const filesIn = folder =>
  fs
    .readdirSync(`${files.root}/${folder}`, {recursive: true})
    .map(name => `${files.root}/${folder}/${name}`)
    .filter(file => fs.statSync(file).isFile());

export const photoFiles = () =>
  filesIn('documents').filter(file => file.endsWith('.jpg'));

/** The names of the files that hold this text or these bytes. */
export const filesHolding = trace =>
  filesIn('.')
    .filter(file => fs.readFileSync(file).includes(trace))
    .map(file => file.split('/').at(-1));
