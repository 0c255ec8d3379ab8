import type {
  District,
  Province,
  Territory,
} from '../../../core/boundaries/pack';
import type {Size} from '../camera';
import {provinceOf} from '../focus';
import {CITY_ZOOM} from '../zooms';
import type {Board} from './board';
import {placeCallouts, placeIslands} from './callouts';
import {spotsOf, territoryFace, type Scene} from './scene';

/** From here up there is room for "Mapo-gu", not just "Mapo". */
const FULL_NAME_ZOOM = 9.8;
/** And from here up, for its count on the same line. */
const BANNER_ZOOM = 10.4;
/** From the middle of a dot to its name. */
const DOT_GAP = 8;
/** Below this the provinces are too small to carry their names. */
const CALLOUT_ZOOM = 5.9;
const MIN_SIDE = 24;
/** Of a whole province's districts, only the largest so many are tried. */
const MAX_TRIED = 24;
const SEARCH_SIDE = 50;
const SMALL_PROVINCE_SIDE = 70;
/** A district outside the province in view needs this much of the screen. */
const MIN_OUTSIDER_SIDE = 50;

/** A last resort: so near its centre that it still reads as that place's name. */
const NUDGES = [5, 10, 15].flatMap(step =>
  [
    [0, -1],
    [0, 1],
    [-1, 0],
    [1, 0],
    [-1, -1],
    [1, -1],
    [-1, 1],
    [1, 1],
  ].map(way => way.map(axis => axis * step)),
);

function placeTerritories(
  scene: Scene,
  board: Board,
  territories: Territory[],
) {
  const {zoom} = scene.viewport.camera;
  const isRoomy = zoom >= FULL_NAME_ZOOM;
  // Farther out, the longer ones would carry a name into the next district.
  const nudges = zoom < CITY_ZOOM ? NUDGES.slice(0, 8) : NUDGES;
  for (const territory of territories) {
    if (board.isFull()) return;
    const length = isRoomy && territory.level === 'district' ? 'full' : 'short';
    const {centre, within} = spotsOf(scene, board, territory);
    const {x, y} = board.pointOf(territory.centre);
    const nudged = () =>
      nudges.map(([east, south]) => ({x: x + east!, y: y + south!}));
    // A name on top of a small province would hide all of its dots.
    const {width, height} = board.visibleSize(
      scene.boundaries.areas[territory.level].box(territory.area),
    );
    const isSmall =
      territory.level === 'province' &&
      scene.coverage.countIn(territory) > 0 &&
      Math.max(width, height) < SMALL_PROVINCE_SIDE;
    const beside = (name: Size) =>
      isSmall
        ? [-1, 1].map(side => ({x, y: y + (side * (height + name.height)) / 2}))
        : [];
    board.place({
      key: territory.code,
      face: territoryFace(
        scene,
        territory,
        zoom < BANNER_ZOOM ? 'territory' : 'banner',
        length,
      ),
      division: territory,
      // A small place has no more spots than the nudges try, at a fraction of the cost.
      spots:
        Math.max(width, height) < SEARCH_SIDE
          ? [beside, centre, nudged]
          : [beside, centre, within, nudged],
    });
  }
}

/** The districts of the province in view, and then its neighbours. */
export function placeDistrictLabels(scene: Scene, board: Board) {
  const {boundaries, coverage, language, viewport} = scene;
  const province = provinceOf(scene.focus);
  const seen = boundaries.areas.district
    .search(board.box)
    .map(area => {
      const {width, height} = board.visibleSize(
        boundaries.areas.district.box(area),
      );
      return {
        district: boundaries.districts[area]!,
        side: Math.sqrt(width * height),
      };
    })
    // The smallest have the least choice.
    .sort((a, b) => a.side - b.side);
  const largerThan = (least: number) =>
    seen.filter(({side}) => side >= least).map(({district}) => district);
  const isInside = (district: District) => district.province === province;
  const isStarted = (district: District) => coverage.countIn(district) > 0;

  const inside = largerThan(MIN_SIDE).filter(isInside);
  if (viewport.camera.zoom < CITY_ZOOM) {
    const others = boundaries.areas.province
      .search(board.box)
      .map(area => boundaries.provinces[area]!)
      .filter(other => other !== province);
    // Few will fit, so the walker's own come first.
    placeTerritories(scene, board, [
      ...inside.filter(isStarted).slice(-MAX_TRIED),
      ...others,
    ]);
    placeTerritories(
      scene,
      board,
      inside
        .filter(each => !isStarted(each))
        .reverse()
        .slice(0, MAX_TRIED),
    );
    return;
  }

  if (scene.focus?.level === 'district')
    placeUnwalked(scene, board, scene.focus);

  // Whatever else is left out, not the district that the walker is closest to finishing.
  const left = (district: District) =>
    district.dongCount - coverage.countIn(district);
  const nearlyDone = inside
    .filter(district => isStarted(district) && left(district) > 0)
    .sort((a, b) => left(a) - left(b))
    .slice(0, 1);
  placeTerritories(scene, board, [...new Set([...nearlyDone, ...inside])]);
  const outside = largerThan(MIN_OUTSIDER_SIDE)
    .filter(each => !isInside(each))
    .reverse();
  placeTerritories(scene, board, outside.filter(isStarted));
  for (const district of outside.filter(each => !isStarted(each))) {
    board.place({
      key: district.code,
      face: {kind: 'quiet', text: district.names[language].short},
      division: district,
      spots: [spotsOf(scene, board, district).centre],
    });
  }
}

/** A wide county fills the screen while its dongs are still dots, so those left are named here. */
function placeUnwalked(
  {boundaries, coverage, language}: Scene,
  board: Board,
  district: District,
) {
  for (const dong of boundaries.dongsIn(district)) {
    if (coverage.dongs.has(dong)) continue;
    const {x, y} = board.pointOf(dong.centre);
    board.place({
      key: dong.code,
      face: {
        kind: coverage.isGap(dong) ? 'gap' : 'unwalked',
        text: dong.names[language].short,
      },
      division: dong,
      spots: [
        ({height}) =>
          [1, -1].map(side => ({x, y: y + side * (DOT_GAP + height / 2)})),
      ],
    });
  }
}

export function placeProvinceLabels(scene: Scene, board: Board) {
  const {boundaries, viewport} = scene;
  const {provinces} = boundaries;
  if (viewport.camera.zoom < CALLOUT_ZOOM) {
    placeCallouts(scene, board);
  } else {
    const extent = ({area}: Province) => {
      const [west, south, east, north] = boundaries.areas.province.box(area);
      return (east - west) * (north - south);
    };
    placeTerritories(
      scene,
      board,
      [...provinces].sort((a, b) => extent(a) - extent(b)),
    );
  }
  placeIslands(scene, board);
}
