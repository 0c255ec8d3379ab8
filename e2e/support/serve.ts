import {execSync} from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import {APP_URL, PORT, SEEDS} from './settings';

// Builds the browser app and serves it on loopback, with a tile server whose
// behaviour each test picks by a cookie.

const SITE = '.cache/web';
const SLOW_TILE_MS = 60_000;

execSync(`npx expo export --platform web --clear --output-dir ${SITE}`, {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_TILE_URL: `${APP_URL}/tiles/{z}/{x}/{y}`,
  },
});

fs.mkdirSync(SEEDS, {recursive: true});
const site = sirv(SITE, {dev: true});
const seeds = sirv(SEEDS, {dev: true});
const tile = fs.readFileSync('assets/icon.png');

http
  .createServer((request, response) => {
    if (request.url === '/blank') {
      return response.setHeader('Content-Type', 'text/html').end();
    }
    if (!request.url?.startsWith('/tiles/')) {
      return site(request, response, () => seeds(request, response));
    }

    const behaviour = /tiles=(\w+)/.exec(request.headers.cookie ?? '')?.[1];
    if (behaviour === 'working') return response.end(tile);
    if (behaviour === 'refusing') return response.writeHead(401).end();
    if (behaviour !== 'slow') return request.socket.destroy();
    setTimeout(() => response.end(tile), SLOW_TILE_MS);
  })
  .listen(PORT, '127.0.0.1');
