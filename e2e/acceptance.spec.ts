import {expect} from '@playwright/test';
import {offset, centreOf, stroll} from '../tests/support/paths';
import {boundaries, test} from './support/app';
import {CITY_HALL, dongsNearest} from './support/seeds';

const DAY = 86_400_000;

/** One walk with fixes in exactly this many dongs, and none on the way between. */
const walkInDongs = count =>
  dongsNearest(CITY_HALL, count).flatMap((dong, index) =>
    stroll(centreOf(dong), Date.now() - (100 - index * 2) * 3_600_000, 11),
  );

async function exportedWalks(app) {
  await app.tab('title.settings');
  return JSON.parse(await app.download('export.share'));
}

async function finishAndExport(app) {
  await app.endWalk();
  await app.press('common.save');
  return exportedWalks(app);
}

async function begin(app) {
  await app.openWithGps();
  await app.startWalk();
}

test('1. First launch', async ({app}) => {
  await app.open();
  await expect(app.text('No walks yet')).toBeVisible();
  await expect(app.text('0 / 3,558 dongs')).toBeVisible();
  expect(boundaries.isStandIn).toBe(false);
});

// A page cannot open the browser's settings, so the sheet says where they are.
test('2. Permission denied', async ({app, context}) => {
  await context.grantPermissions([]);
  await app.open();
  await app.press('home.start');
  await expect(app.text('Location is needed')).toBeVisible();
  await app.press('common.close');
  expect((await exportedWalks(app)).walks).toEqual([]);
});

test('3. First-visit toast', async ({app}) => {
  await begin(app);
  await app.feed(t => stroll(CITY_HALL, t, 4));
  await expect(app.text('First time in Myeong-dong')).toBeVisible();
  await expect(app.text('First time in Myeong-dong')).toBeHidden();
  expect((await finishAndExport(app)).dongVisits).toMatchObject([
    {dongCode: '1114055000'},
  ]);
});

test('4. Fast movement', async ({app}) => {
  await begin(app);
  await app.feed(t => stroll(CITY_HALL, t, 5, {stepM: 1000, stepMs: 60_000}));
  await expect(app.text('Moving too fast: not counting')).toBeVisible();

  const [walk] = (await finishAndExport(app)).walks;
  expect(walk.distanceM).toBe(0);
  expect(walk.points.filter(point => !point.accepted)).toHaveLength(5);
});

test('5. Signal gap', async ({app}) => {
  await begin(app);
  await app.feed(t => stroll(CITY_HALL, t, 2, {stepM: 200, stepMs: 300_000}));
  expect((await finishAndExport(app)).walks).toMatchObject([
    {distanceM: 0, points: [{segment: 0}, {accepted: true, segment: 1}]},
  ]);
});

test('6. Pause', async ({app, page}) => {
  await begin(app);
  await app.feed(t => stroll(CITY_HALL, t, 3));
  await app.press('activeWalk.pause');
  await expect
    .poll(() => page.evaluate(() => window.gps.isWatching()))
    .toBe(false);
  await app.feed(t => stroll(offset(CITY_HALL, 45), t, 7));
  await app.press('activeWalk.resume');
  await expect(app.button('activeWalk.pause')).toBeVisible();

  const [walk] = (await finishAndExport(app)).walks;
  const elapsedSec =
    (Date.parse(walk.endedAt) - Date.parse(walk.startedAt)) / 1000;
  expect(walk.points).toHaveLength(3);
  expect(walk.activeSec).toBeGreaterThanOrEqual(20);
  expect(walk.activeSec).toBeLessThanOrEqual(elapsedSec - 60);
});

test('7. Resume after termination', async ({app, page}) => {
  await begin(app);
  await app.feed(t => stroll(CITY_HALL, t, 11));
  await expect(app.text('0.15 km')).toBeVisible();
  await page.reload();
  await app.press('common.continue');
  await expect(app.button('activeWalk.pause')).toBeVisible();
  await expect(app.text('0.15 km')).toBeVisible();
});

test('8. Walk outside Korea', async ({app}) => {
  await begin(app);
  await app.feed(t => stroll({lon: 139.76, lat: 35.68}, t, 11));
  await expect(app.text('Outside Korea')).toBeVisible();
  expect(await finishAndExport(app)).toMatchObject({
    walks: [{distanceM: expect.closeTo(150, 0)}],
    dongVisits: [],
  });
});

test('9. Delete recomputes', async ({app, page}) => {
  const badge = status =>
    page.getByRole('img', {name: new RegExp(`^10 dongs, ${status}`)});
  const openBadges = async () => {
    await app.tab('title.stats');
    await app.text('Badges').click();
  };
  await app.seed([walkInDongs(12)]);
  await app.open();
  await openBadges();
  await expect(badge('\\w+ \\d')).toBeVisible();
  await app.press('title.back');

  await app.tab('title.home');
  await app.text('12 new').click();
  await app.press('common.delete');
  await app.press('deleteWalk.confirm');
  await expect(app.text('0 / 3,558 dongs')).toBeVisible();
  await openBadges();
  await expect(badge('Locked')).toBeVisible();
});

test('10. Share card', async ({app}) => {
  await app.seed([walkInDongs(36)]);
  await app.open();
  await app.tab('title.map');
  await app.press('common.share');
  await expect(app.text('36 dongs · 1.0% of 3,558')).toBeVisible();

  const png = await app.download('common.share');
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test('11. Export', async ({app}) => {
  await app.seed(
    [2, 1].map(days => stroll(CITY_HALL, Date.now() - days * DAY, 10 * days)),
  );
  await app.open();
  const {walks, boundaryVersion} = await exportedWalks(app);
  expect(boundaryVersion).toBe(boundaries.version);
  expect(walks.map(walk => walk.points.length)).toEqual([20, 10]);
});

test('12. Shop', async ({app, page}) => {
  await app.open();
  await page.evaluate(() => {
    window.open = (...args) => void (window.opened = args);
  });
  await app.tab('title.shop');
  await page.getByRole('link', {name: /Walking shoes/}).click();

  await expect(app.text(/affiliate links/)).toBeVisible();
  const [url, target] = await page.evaluate(() => window.opened);
  expect(decodeURI(url)).toBe('https://www.coupang.com/np/search?q=워킹화');
  expect(target).toBe('_blank');
});
