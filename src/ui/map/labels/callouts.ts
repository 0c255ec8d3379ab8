import type {Province} from '../../../core/boundaries/pack';
import {clamp, type Point, type Size} from '../camera';
import {MAINLAND, remoteIslands} from '../geography';
import type {Board} from './board';
import {measure} from './label';
import {territoryFace, type Scene} from './scene';

// The names of the whole-country view, which stand beside what they name.

const CALLOUT_PITCH = 27;
const CALLOUT_GAP = 10;
const ISLAND_AIR = 2;

export function placeCallouts(scene: Scene, board: Board) {
  const {provinces} = scene.boundaries;
  const isWest = ({centre}: Province) => centre[0] < MAINLAND.divide;
  placeColumn(scene, board, provinces.filter(isWest), 'west');
  placeColumn(
    scene,
    board,
    provinces.filter(each => !isWest(each)),
    'east',
  );
}

/** Names stand in the sea, north to south, and leave the land to the dots. */
function placeColumn(
  scene: Scene,
  board: Board,
  provinces: Province[],
  side: 'west' | 'east',
) {
  const {room} = board;
  const outward = side === 'west' ? -1 : 1;
  const shore = board.pointOf([MAINLAND[side], 36]).x + outward * CALLOUT_GAP;
  const rows = provinces
    .map(province => ({province, from: board.pointOf(province.centre), y: 0}))
    .filter(
      ({from: {x, y}}) =>
        x > room.left && x < room.right && y > room.top && y < room.bottom,
    )
    .sort((a, b) => a.from.y - b.from.y);

  // Pushed apart downwards, lifted back by the average push, and kept in the room.
  rows.forEach((row, index) => {
    row.y = Math.max(
      row.from.y,
      (rows[index - 1]?.y ?? -Infinity) + CALLOUT_PITCH,
    );
  });
  const lift =
    rows.reduce((sum, {y, from}) => sum + y - from.y, 0) / rows.length;

  const islands = remoteIslands(scene.boundaries).map(({at}) =>
    board.pointOf(at),
  );
  let highest = room.top + CALLOUT_PITCH / 2;
  rows.forEach(({province, from, y: pushed}, index) => {
    const face = territoryFace(scene, province, 'territory', 'short');
    const half = measure(face).width / 2;
    const x = clamp(
      shore + outward * half,
      room.left + half + 0.5,
      room.right - half - 0.5,
    );
    const lowest = room.bottom - (rows.length - index - 0.5) * CALLOUT_PITCH;
    const wanted = Math.max(highest, pushed - lift);
    // It steps down past an island that it would hide.
    const hidden = islands.find(
      island =>
        Math.abs(island.x - x) < half + ISLAND_AIR &&
        Math.abs(island.y - wanted) < CALLOUT_PITCH / 2 + ISLAND_AIR,
    );
    const y = Math.min(
      lowest,
      hidden ? hidden.y + CALLOUT_PITCH / 2 + ISLAND_AIR : wanted,
    );
    highest = y + CALLOUT_PITCH;
    board.place({
      key: province.code,
      face,
      division: province,
      spots: [() => [{x, y}]],
      leader: [from, {x: x - outward * half, y}],
    });
  });
}

/** Each stands above or below its island, so as not to hide it. */
export function placeIslands({boundaries, language}: Scene, board: Board) {
  const {left, right} = board.room;
  for (const {names, at, isNamedAbove} of remoteIslands(boundaries)) {
    const island = board.pointOf(at);
    if (island.x < left || island.x > right) continue;
    const beside = ({width}: Size): Point[] =>
      (isNamedAbove ? [-12, 12, -24, -36] : [12, -12]).flatMap(drop =>
        [0, width / 2 + 4].map(shift => ({
          x: clamp(
            island.x + shift,
            left + width / 2 + 0.5,
            right - width / 2 - 0.5,
          ),
          y: island.y + drop,
        })),
      );
    board.place({
      key: names.en,
      face: {kind: 'quiet', text: names[language]},
      spots: [beside],
    });
  }
}
