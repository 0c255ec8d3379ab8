import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import {openBoundaries} from '../../src/core/boundaries/pack';
import {scratchFolders} from '../../tests/support/scratch';
import {sha256} from '../lib/files';
import {ensurePack} from './ensurePack';

const newFolder = scratchFolders();

const square = (x, y, side) => [
  [x, y],
  [x, y + side],
  [x + side, y + side],
  [x + side, y],
  [x, y],
];
const feature = (code, name, geometry) => ({
  type: 'Feature',
  properties: {
    adm_cd2: code,
    adm_nm: `경기도 수원시장안구 ${name}`,
    sgg: '41111',
    sggnm: '수원시장안구',
    sido: '41',
    sidonm: '경기도',
  },
  geometry,
});
const RING = feature('4111100001', '둘레동', {
  type: 'Polygon',
  coordinates: [square(127, 37, 0.3), square(127.1, 37.1, 0.1)],
});
const CORE = feature('4111100002', '가운데동', {
  type: 'MultiPolygon',
  coordinates: [[square(127.1, 37.1, 0.1).reverse()]],
});
const source = (...features) =>
  JSON.stringify({type: 'FeatureCollection', name: 'x', crs: {}, features});
const GOOD = source(RING, CORE);

function setUp(overrides = {}) {
  const folder = newFolder();
  const options = {
    sharedFile: `${folder}/dongs-20260701.geojson`,
    cacheDir: `${folder}/cache`,
    packFile: `${folder}/dongs.pack`,
    published: {url: 'http://127.0.0.1:1/unused', sha256: ''},
    mayDownload: false,
    isForStore: false,
    log: jest.fn(),
    ...overrides,
  };
  return {
    options,
    build: more => ensurePack({...options, ...more}),
    pack: () => openBoundaries(fs.readFileSync(options.packFile)),
    logged: () => options.log.mock.calls.join('\n'),
  };
}

test('packs plain polygons, holes and either winding', async () => {
  const {options, build, pack} = setUp();
  fs.writeFileSync(options.sharedFile, GOOD);
  await build();

  expect(pack()).toMatchObject({version: '2026-07-01', isStandIn: false});
  expect(pack().dongAt(127.15, 37.15).name).toBe('가운데동');
  expect(pack().dongAt(127.05, 37.15)).toMatchObject({
    name: '둘레동',
    district: {name: '수원시 장안구', dongCount: 2},
  });
  expect(pack().areas.district.shape(0)).toEqual([[expect.any(Array)]]);
});

test('uses the stand-in only until a source turns up, and builds only when stale', async () => {
  const {options, build, pack, logged} = setUp();
  await build();
  expect(pack()).toMatchObject({isStandIn: true, dongCount: 3558});
  expect(logged()).toMatch(/STAND-IN.*BOUNDARY_SOURCE/);

  fs.writeFileSync(options.sharedFile, GOOD);
  await build();
  options.log.mockClear();
  await build();
  fs.rmSync(options.sharedFile);
  await build();
  expect(logged()).toBe('');
  expect(pack().dongCount).toBe(2);
});

test('BOUNDARY_SOURCE comes first, and must exist', async () => {
  const {options, build, pack} = setUp();
  const namedFile = `${newFolder()}/mine.json`;
  fs.writeFileSync(options.sharedFile, GOOD);
  await expect(build({namedFile})).rejects.toThrow('missing file');

  fs.writeFileSync(namedFile, `\uFEFF${source(CORE)}`);
  await build({namedFile});
  expect(pack().dongCount).toBe(1);
});

test('builds again after a stamp file was emptied', async () => {
  const {options, build, pack} = setUp();
  fs.writeFileSync(options.sharedFile, GOOD);
  await build();
  fs.writeFileSync(`${options.packFile}.json`, '');
  fs.writeFileSync(options.sharedFile, source(CORE));
  await build();
  expect(pack().dongCount).toBe(1);
});

const corners = (...axes) =>
  [...axes, ...axes.slice(0, 2)].flatMap((x, index, all) =>
    index % 2 ? [] : [[127 + x / 10, 37 + all[index + 1] / 10]],
  );

test('packs a lopsided bow-tie, and a sliver beside a dong', async () => {
  const {options, build, pack} = setUp();
  const coordinates = [
    [corners(3, 3, 4, 4, 5, 5)],
    [corners(0, 0, 1, 1, 1, 0, 0, 1.00001)],
  ];
  const geometry = {type: 'MultiPolygon', coordinates};
  fs.writeFileSync(options.sharedFile, source({...CORE, geometry}));
  await build();
  expect(pack().dongAt(...pack().dong(0).centre).name).toBe('가운데동');
});

const withRing = ring =>
  source({...CORE, geometry: {type: 'Polygon', coordinates: [ring]}});

test.each([
  ['truncated', GOOD.slice(0, -40)],
  ['duplicate dong code 4111100002', source(CORE, CORE)],
  ['a ring is open', withRing(square(127, 37, 1).slice(0, 4))],
  ['not a WGS84', withRing(square(953_000, 1_952_000, 100))],
  ['features.0.properties.adm_cd2', source({...CORE, properties: {}})],
  ['no dongs', source()],
  ['4111100002 has no area', withRing(corners(0, 0, 1, 1, 2, 2))],
  ['crosses itself', withRing(corners(0, 0, 1, 1, 1, 0, 0, 1))],
  [
    'dongs 4111100001 and 4111100002 have the same shape',
    source({...RING, geometry: CORE.geometry}, CORE),
  ],
])(
  'refuses a source with "%s" and keeps the last pack',
  async (cause, text) => {
    const {options, build, pack} = setUp();
    fs.writeFileSync(options.sharedFile, GOOD);
    await build();

    fs.writeFileSync(options.sharedFile, text);
    await expect(build()).rejects.toThrow(cause);
    expect(pack().dongCount).toBe(2);
  },
);

describe('the download', () => {
  let answer;
  let requests;
  const server = http.createServer((_, response) => {
    requests++;
    answer(response);
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => server.close());

  function online(respond) {
    [answer, requests] = [respond, 0];
    const url = `http://127.0.0.1:${server.address().port}/ver20260701.geojson`;
    return setUp({mayDownload: true, published: {url, sha256: sha256(GOOD)}});
  }

  test('happens once, and never offline', async () => {
    const {options, build, pack} = online(response => response.end(GOOD));
    await build({mayDownload: false});
    expect(requests).toBe(0);

    await build();
    fs.rmSync(options.packFile);
    await build();
    expect(requests).toBe(1);
    expect(pack().dongCount).toBe(2);
  });

  test('or a named file is all that the store variant takes', async () => {
    const {options, build, pack} = online(response => response.end(GOOD));
    fs.writeFileSync(options.sharedFile, source(CORE));
    await build();
    const offline = {isForStore: true, mayDownload: false};
    await expect(build(offline)).rejects.toThrow("publisher's boundaries");

    await build({...offline, namedFile: options.sharedFile});
    expect(pack().dongCount).toBe(1);
    await build({isForStore: true});
    expect(pack().dongCount).toBe(2);
  });

  test('is refused with a bad hash', async () => {
    const {options, build} = online(response => response.end(source(CORE)));
    await expect(build()).rejects.toThrow('bad hash');
    expect(fs.existsSync(options.cacheDir)).toBe(false);
  });

  test('gives way to the stand-in when it fails', async () => {
    const {build, pack, logged} = online(response =>
      response.writeHead(503).end(),
    );
    await build();
    expect(logged()).toContain('HTTP 503');
    expect(pack().isStandIn).toBe(true);
  });
});
