import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** npm runs every script from the project's root. */
export const projectPath = (relative: string) => path.resolve(relative);

export function sha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** A reader sees the old file or the new one, never part of either. */
export function writeAtomically(file: string, content: Uint8Array | string) {
  fs.mkdirSync(path.dirname(file), {recursive: true});
  const draft = `${file}.${process.pid}.tmp`;
  fs.writeFileSync(draft, content);
  fs.renameSync(draft, file);
}
