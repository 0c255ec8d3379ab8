import type {LonLat} from '../../src/core/geo';
import type {SourceDong} from './parseSource';

const CELL_COUNT = 3558;
const COLUMNS = 60;
const CELL_DEGREES = 0.01;
const SOUTH_WEST: LonLat = [126.68, 37.27];

/**
 * A grid of square cells around central Seoul, with made-up names. A district
 * is 5 by 3 cells and a province 15 by 15; the top row is not full.
 */
export function standInDongs(): SourceDong[] {
  return Array.from({length: CELL_COUNT}, (_, cell): SourceDong => {
    const column = cell % COLUMNS;
    const row = Math.floor(cell / COLUMNS);
    const block = (width: number, height: number) =>
      Math.floor(row / height) * (COLUMNS / width) + Math.floor(column / width);
    const corner = (east: number, north: number): LonLat => [
      SOUTH_WEST[0] + (column + east) * CELL_DEGREES,
      SOUTH_WEST[1] + (row + north) * CELL_DEGREES,
    ];
    const district = block(5, 3) + 1;
    const province = block(15, 15) + 1;
    return {
      code: String(9_000_000_001 + cell),
      name: `가상${cell + 1}동`,
      district: {code: String(90_000 + district), name: `견본${district}구`},
      province: {code: String(80 + province), name: `예시${province}도`},
      shape: [
        [
          [
            corner(0, 0),
            corner(1, 0),
            corner(1, 1),
            corner(0, 1),
            corner(0, 0),
          ],
        ],
      ],
    };
  });
}
