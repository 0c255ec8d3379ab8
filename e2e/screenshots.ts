import fs from 'node:fs';
import {test, type App} from './support/app';
import {mapOn} from './support/map';
import {visitEveryScreen} from './support/screens';
import {allDongs, CITY_HALL, dongsNearest, visiting} from './support/seeds';

// Pictures of every screen, to look at. They land in .cache/screenshots.

const FOLDER = '.cache/screenshots';

/** What the browser's own text-size setting does. */
function doubleText() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('html {font-size: 200%}');
  document.adoptedStyleSheets = [sheet];
}

async function shoot({page}: App, name: string) {
  await page.waitForTimeout(300);
  await page.screenshot({path: `${FOLDER}/${name}.png`});
}

for (const locale of ['en', 'ko']) {
  test.describe(locale, () => {
    test.use({
      locale,
      deviceScaleFactor: 2,
      contextOptions: {reducedMotion: 'reduce'},
    });

    test('every screen', ({app}) =>
      visitEveryScreen(app, name => shoot(app, `${locale}/${name}`)));

    test('320 pt with 200% text', async ({app, page}) => {
      await page.setViewportSize({width: 320, height: 568});
      await page.addInitScript(doubleText);
      await visitEveryScreen(app, name =>
        shoot(app, `${locale}-large/${name}`),
      );
    });

    for (const count of [1, 36, allDongs.length]) {
      test(`${count} dongs`, async ({app, page}) => {
        const map = mapOn(page);
        await app.seed([visiting(dongsNearest(CITY_HALL, count))]);
        await app.open();
        await app.tab('title.map');
        await map.settled();
        for (const zoom of [12, 10, 7.5]) {
          await map.jumpTo([CITY_HALL.lon, CITY_HALL.lat], zoom);
          await map.settled();
          await shoot(app, `${locale}-maps/${count}-zoom-${zoom}`);
        }
        await app.press('map.wholeCountry');
        await map.settled();
        await shoot(app, `${locale}-maps/${count}-country`);
        await app.press('common.share');
        const card = await app.download('common.save');
        fs.writeFileSync(`${FOLDER}/${locale}-maps/${count}-card.png`, card);
      });
    }
  });
}
