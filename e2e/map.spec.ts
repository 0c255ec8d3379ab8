import {expect} from '@playwright/test';
import {boundaries, test} from './support/app';
import {mapOn} from './support/map';
import {allDongs, CITY_HALL, dongsNearest, visiting} from './support/seeds';
import {APP_URL} from './support/settings';

const CENTRE = [CITY_HALL.lon, CITY_HALL.lat];
const jongno = allDongs.filter(dong => dong.district.code === '11110');
const walked = jongno.slice(0, 7);

async function openMap(app, dongs) {
  if (dongs) await app.seed([visiting(dongs)]);
  await app.open();
  await app.tab('title.map');
  const map = mapOn(app.page);
  await map.settled();
  return map;
}

const codes = features => [...new Set(features.map(({code}) => code))].sort();

test('polygons at zoom 11 and dots at 10.9, with no wait between', async ({
  app,
}) => {
  const dongs = dongsNearest(CITY_HALL, 36);
  const map = await openMap(app, dongs);
  await map.jumpTo([129, 35.2], 11);
  await map.settled();
  await map.jumpTo(CENTRE, 10.9);
  await map.settled();
  expect(await map.drawn('dong-fills')).toEqual([]);
  for (const {centre} of dongs)
    expect(await map.isDrawnAt('dots', centre)).toBe(true);

  // The polygons are with the renderer before they are needed.
  const held = await map.host.evaluate(({renderer}) =>
    renderer.getSource('dongs').getData(),
  );
  expect(
    held.features.filter(({properties}) => properties.kind === 'visited'),
  ).toHaveLength(36);
  expect(held.features.length).toBeLessThan(boundaries.dongCount / 5);

  await map.jumpTo(CENTRE, 11);
  await map.settled();
  expect(await map.drawn('dots')).toEqual([]);
  expect(codes(await map.drawn('dong-fills'))).toEqual(codes(dongs));
  expect(codes(await map.drawn('dong-outlines')).length).toBeGreaterThan(100);
  expect(await map.drawn('district-borders')).not.toEqual([]);
});

for (const viewport of [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 1280, height: 500},
]) {
  test(`Whole country fits the islands at ${viewport.width}×${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const map = await openMap(app, walked);
    await app.press('map.wholeCountry');
    await map.settled();

    const frame = await map.host.boundingBox();
    const tally = await app.text('7 / 3,558 dongs · 0.2%').boundingBox();
    const button = await app.button('map.wholeCountry').boundingBox();
    for (const [layer, place] of [
      ['province-land', [126.55, 33.38]],
      ['province-land', [124.67, 37.96]],
      ['province-land', [130.87, 37.5]],
      ['islets', [131.8654, 37.2417]],
      ['province-land', [128.35, 38.45]],
    ]) {
      const {x, y} = await map.toPage(place);
      expect(await map.isDrawnAt(layer, place)).toBe(true);
      expect(Math.min(x - frame.x, frame.x + frame.width - x)).toBeGreaterThan(
        16,
      );
      expect(
        Math.min(y - tally.y - tally.height, button.y - y),
      ).toBeGreaterThan(16);
    }
  });
}

test('with no walks, it opens on the country with a hint', async ({app}) => {
  const map = await openMap(app);
  expect(await map.zoom()).toBeLessThan(6);
  await expect(app.text(app.say('map.hint'))).toBeVisible();
});

test('taps on a dot, a filled dong and an empty one', async ({app}) => {
  const map = await openMap(app, walked);
  await map.jumpTo(CENTRE, 10.2);
  await map.settled();
  await map.tap(walked[3].centre);
  await expect(app.text('7 of 17')).toBeVisible();
  await map.settled();
  expect(await map.isDrawnAt('dong-fills', walked[3].centre)).toBe(true);
  expect(await map.drawn('selection')).not.toEqual([]);

  await map.jumpTo(jongno[12].centre, 13);
  await map.tap(jongno[12].centre);
  await expect(app.page.getByRole('status')).toContainText([jongno[12].name]);
  await expect(app.text('Not walked yet')).toBeVisible();

  await map.jumpTo(walked[0].centre, 13);
  await map.tap(walked[0].centre);
  await expect(app.text(/^First visit \w+ \d+, \d{4}$/)).toBeVisible();
  await app.press('dong.openWalk');
  await expect(app.text('7 new dongs')).toBeVisible();
});

test('the camera stays where it was left', async ({app}) => {
  const map = await openMap(app, walked);
  await map.jumpTo([129.05, 35.15], 12);
  await app.tab('title.home');
  await app.text('7 new').click();
  await app.press('title.back');
  await app.tab('title.map');
  await map.settled();
  expect([await map.zoom(), await map.centre()]).toEqual([12, [129.05, 35.15]]);
});

for (const behaviour of ['slow', 'refusing', 'down', 'working']) {
  test(`our layers draw when the tile server is ${behaviour}`, async ({
    app,
    page,
    context,
  }) => {
    const requests = [];
    await context.addCookies([{name: 'tiles', value: behaviour, url: APP_URL}]);
    await app.seed([visiting(walked)]);
    await app.open();
    page.on('request', request => requests.push(request.url()));
    await app.tab('title.map');

    const map = mapOn(page);
    await map.settled();
    expect(codes(await map.drawn('dong-fills'))).toEqual(codes(walked));
    expect(await map.drawn('dong-land')).not.toEqual([]);
    await app.press('map.wholeCountry');
    await map.settled();
    expect(await map.isDrawnAt('dots', walked[0].centre)).toBe(true);
    expect(await map.drawn('province-land')).not.toEqual([]);
    await expect(page.getByRole('link', {name: '© Mapbox'})).toHaveCount(
      behaviour === 'working' ? 1 : 0,
    );

    // A tile's address is all that is ever sent.
    const sent = requests.filter(url => !url.startsWith('blob:'));
    expect(sent).not.toEqual([]);
    expect(sent.filter(url => !/\/tiles\/\d+\/\d+\/\d+$/.test(url))).toEqual(
      [],
    );
  });
}
