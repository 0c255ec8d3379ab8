import fs from 'node:fs';
import path from 'node:path';

export const PORT = Number(process.env.E2E_PORT ?? 8391);
export const APP_URL = `http://127.0.0.1:${PORT}`;
/** Databases here are served too, so that a page can copy one in. */
export const SEEDS = '.cache/seeds';

/** CHROMIUM_PATH, or a browser on the PATH; failing both, Playwright's own. */
export function chromiumPath(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(folder, name),
      ),
    );
  return process.env.CHROMIUM_PATH ?? onPath.find(file => fs.existsSync(file));
}
