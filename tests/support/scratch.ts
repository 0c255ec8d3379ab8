import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** An empty folder that is removed after the file's tests. Call it at the top level. */
export function scratchFolders() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'walk-test-'));
  afterAll(() => fs.rmSync(root, {recursive: true, force: true}));
  return () => fs.mkdtempSync(path.join(root, 'case-'));
}
