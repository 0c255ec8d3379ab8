import type {Boundaries, Dong} from '../../../core/boundaries/pack';
import type {LonLat} from '../../../core/geo';
import {frame, toScreen} from '../../map/camera';
import {dotRadius} from '../../map/features';
import {remoteIslands} from '../../map/islands';
import {countryShot} from '../../map/shots';

/** The card's size in pixels, and the units of everything drawn on it. */
export const CARD = {width: 1080, height: 1350};

const TEXT_ROOM = {top: 235, bottom: 90};
const ISLAND_NAME_ROOM = 50;
/** The card is about three times as wide as the map on a phone. */
const DOT_SCALE = 2.7;

/** SVG paths of the country and of the walked dongs. */
export function drawCountry(boundaries: Boundaries, dongs: Iterable<Dong>) {
  const room = {...CARD, width: CARD.width - 2 * ISLAND_NAME_ROOM};
  const camera = frame(countryShot(boundaries), room, TEXT_ROOM);
  const place = (position: LonLat) => toScreen(position, camera, CARD);
  const pair = ({x, y}: {x: number; y: number}) =>
    `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  const disc = (position: LonLat, r: number) =>
    `M${pair(place(position))}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

  const rings = boundaries.provinces.flatMap(({area}) =>
    boundaries.areas.province.shape(area).flat(),
  );
  const islands = remoteIslands(boundaries);
  const walked = [...dongs];
  const radius = Math.round(dotRadius(walked.length) * DOT_SCALE * 10) / 10;

  return {
    land: [
      ...rings.map(ring => `M${ring.map(at => pair(place(at))).join('L')}Z`),
      ...islands.filter(({isSpeck}) => isSpeck).map(({at}) => disc(at, 5)),
    ].join(''),
    dots: walked.map(dong => disc(dong.centre, radius)).join(''),
    islands: islands.map(({name, at, isNamedAbove}) => {
      const {x, y} = place(at);
      return {name, x, y: y + (isNamedAbove ? -50 : 12)};
    }),
  };
}
