import {execSync} from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import {APP_URL, PORT, SEEDS} from './settings';
import {madeUpTile} from './tiles';

// Builds the browser app and serves it on loopback, with a server of tiles and
// glyphs whose behaviour each test picks by a cookie of that name.

const SITE = '.cache/web';
const SLOW_MS = 60_000;

execSync(`npx expo export --platform web --clear --output-dir ${SITE}`, {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_TILE_URL: `${APP_URL}/tiles/{z}/{x}/{y}`,
    EXPO_PUBLIC_GLYPH_URL: `${APP_URL}/glyphs/{fontstack}/{range}`,
  },
});

fs.mkdirSync(SEEDS, {recursive: true});
const site = sirv(SITE, {dev: true});
const seeds = sirv(SEEDS, {dev: true});

http
  .createServer((request, response) => {
    if (request.url === '/blank') {
      return response.setHeader('Content-Type', 'text/html').end();
    }
    const [, kind, ...address] = request.url!.split('/');
    if (kind !== 'tiles' && kind !== 'glyphs') {
      return site(request, response, () => seeds(request, response));
    }

    // A range with no glyphs in it leaves the renderer to use the page's font.
    const [z, x, y] = address.map(Number);
    const answer = () =>
      response.end(kind === 'tiles' ? madeUpTile(z!, x!, y!) : '');
    const behaviour = new RegExp(`${kind}=(\\w+)`).exec(
      request.headers.cookie ?? '',
    )?.[1];
    if (behaviour === 'working') return answer();
    if (behaviour === 'refusing') return response.writeHead(401).end();
    if (behaviour === 'missing') return response.writeHead(404).end();
    if (behaviour !== 'slow') return request.socket.destroy();
    setTimeout(answer, SLOW_MS);
  })
  .listen(PORT, '127.0.0.1');
