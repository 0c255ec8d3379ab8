import type {District, Dong} from '../../../core/boundaries/pack';
import {middleOf, type Size} from '../camera';
import {dongInView} from '../focus';
import type {Board, Spots} from './board';
import {measure, type Face} from './label';
import {spotsOf, territoryFace, type Scene} from './scene';

/** From here up there is room for "Mangwon 1-dong", not just "Mangwon 1". */
const FULL_NAME_ZOOM = 12.5;
/** Closer than this, the tally is enough to tell the district. */
const LAST_BANNER_ZOOM = 13.5;
const MIN_DISTRICT_SIDE = 110;
const MIN_DONG_SIDE = 14;
const MIN_NAME_WIDTH = 24;
/** Besides those that are left to finish a district, only the largest and most central are tried. */
const MAX_CANDIDATES = 70;
/** Looking for a second spot is the costly part, so it is done for only so many. */
const MAX_SEARCHES = 10;

type Candidate = {
  dong: Dong;
  isWalked: boolean;
  /** The side of its visible part, in points. */
  side: number;
  order: number;
  /** Worked out only once it is considered. */
  face?: Face;
  width?: number;
};

/** The dongs in view: what is left to walk comes before what is done. */
export function placeCloseLabels(scene: Scene, board: Board) {
  const {boundaries, coverage, language, viewport, focus} = scene;
  const {zoom} = viewport.camera;
  const middle = middleOf(viewport);
  const tried = new Set<Dong>();
  let searches = 0;

  function kindOf(dong: Dong): Face['kind'] {
    if (coverage.dongs.has(dong)) return 'walked';
    return coverage.isGap(dong) ? 'gap' : 'unwalked';
  }
  const faceOf = (dong: Dong): Face => ({
    kind: kindOf(dong),
    text: dong.names[language][zoom < FULL_NAME_ZOOM ? 'short' : 'full'],
  });
  function place(dong: Dong, face: Face, spots: Spots) {
    tried.add(dong);
    board.place({key: dong.code, face, division: dong, spots});
  }

  const inView = dongInView(boundaries, viewport);
  // A small dong under the walker has no free spot, so its name stands just beside.
  const besideMiddle = ({height}: Size) =>
    [0, -1, 1, -2, 2].map(step => ({
      ...middle,
      y: middle.y + step * (height + 8),
    }));
  for (const dong of new Set([inView, ...scene.featured])) {
    if (!dong) continue;
    const spots = Object.values(spotsOf(scene, board, dong));
    place(
      dong,
      faceOf(dong),
      dong === inView ? [...spots, besideMiddle] : spots,
    );
  }

  const candidates = boundaries.areas.dong
    .search(board.box)
    .map((area): Candidate => {
      const dong = boundaries.dong(area);
      const {width, height} = board.visibleSize(
        boundaries.areas.dong.box(area),
      );
      const {x, y} = board.pointOf(dong.centre);
      const side = Math.sqrt(width * height);
      const distance = Math.hypot(x - middle.x, y - middle.y);
      return {
        dong,
        side,
        isWalked: coverage.dongs.has(dong),
        order: distance - side,
      };
    })
    .filter(({side}) => side >= MIN_DONG_SIDE)
    .sort((a, b) => a.order - b.order)
    .filter(
      ({dong}, index) =>
        index < MAX_CANDIDATES ||
        dong.district === focus ||
        coverage.isGap(dong),
    );

  /** `fit` is how large a dong must look, against the width of its name. */
  function placeAll(fit: number, isChosen: (each: Candidate) => boolean) {
    for (const candidate of candidates) {
      if (board.isFull()) return;
      const {dong, side} = candidate;
      if (tried.has(dong) || !isChosen(candidate)) continue;
      if (side < fit * MIN_NAME_WIDTH) continue;
      const face = (candidate.face ??= faceOf(dong));
      if (side < fit * (candidate.width ??= measure(face).width)) continue;
      const {centre, within} = spotsOf(scene, board, dong);
      const search = (name: Size) =>
        searches++ < MAX_SEARCHES ? within(name) : [];
      place(dong, face, [centre, search]);
    }
  }
  const isStarted = (district: District) => coverage.countIn(district) > 0;

  placeAll(0, ({dong, isWalked}) => !isWalked && dong.district === focus);
  placeAll(0.4, ({dong}) => coverage.isGap(dong));
  // On the map of a walk, a banner would hide its route.
  if (zoom < LAST_BANNER_ZOOM && !scene.marks.length)
    placeBanners(scene, board);
  placeAll(0.95, ({dong, isWalked}) => !isWalked && isStarted(dong.district));
  placeAll(1.25, ({isWalked}) => !isWalked);
  placeAll(0.9, ({dong}) => dong.district === focus);
  placeAll(1.25, ({isWalked}) => isWalked);
}

function placeBanners(scene: Scene, board: Board) {
  const {areas, districts} = scene.boundaries;
  for (const area of areas.district.search(board.box)) {
    const district = districts[area]!;
    const {width, height} = board.visibleSize(areas.district.box(area));
    if (Math.min(width, height) < MIN_DISTRICT_SIDE) continue;
    const {centre, within} = spotsOf(scene, board, district);
    board.place({
      key: district.code,
      face: territoryFace(scene, district, 'banner', 'full'),
      division: district,
      // A banner that spills over the border would seem to name the neighbour.
      spots: [centre, name => within(name).filter(spot => spot.isRoomy)],
    });
  }
}
