import {encodePack} from '../../scripts/boundaries/encodePack';
import {standInDongs} from '../../scripts/boundaries/standIn';

export const RECODED = '8000000001';
export const SPLIT_WEST = '8000000002';
export const SPLIT_EAST = '8000000003';
export const MERGED = '8000000004';

/** The stand-in's first cells, with 1 recoded, 2 split, 3 and 4 merged, and 5 gone. */
export function nextEditionPack() {
  const [model, , , , , ...rest] = standInDongs().slice(0, 30);
  const strip = (code, name, west, east) => ({
    ...model,
    code,
    name,
    shape: [
      [
        [
          [west, 37.27],
          [east, 37.27],
          [east, 37.28],
          [west, 37.28],
          [west, 37.27],
        ],
      ],
    ],
  });
  return encodePack(
    [
      strip(RECODED, '새이름동', 126.68, 126.69),
      strip(SPLIT_WEST, '서쪽동', 126.69, 126.697),
      strip(SPLIT_EAST, '동쪽동', 126.697, 126.7),
      strip(MERGED, '합친동', 126.7, 126.72),
      ...rest,
    ],
    {version: '2027-01-01', edition: 'next', isStandIn: false},
  );
}
