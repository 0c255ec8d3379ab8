import type {PbfReader} from 'pbf';
import type {Box} from '../geo';

// What the pack's writer (scripts/boundaries) and its readers agree on.
// docs/boundaries.md describes the layout.

export const PACK_SIGNATURE = 'dong-pack/2';

/** Coordinates are whole millionths of a degree, about 0.1 m. */
export const UNITS_PER_DEGREE = 1e6;

/**
 * A shape's detail is a map zoom: it has no bend under half a point at that
 * zoom. A vertex's rank is how many half zooms it outlives its table's detail.
 */
export const FULL_DETAIL = 18;
export const RANK_BITS = 4;
export const MAX_RANK = 2 ** RANK_BITS - 1;

/** The land abroad is cut off at this box. */
export const SURROUNDINGS: Box = [110, 19, 150, 54];

/** The length of a degree of longitude in Korea, against one of latitude. */
export const SQUASH = 0.81;

/** Degrees of longitude to a point of the screen. */
export const degreesPerPoint = (zoom: number) => 360 / 512 / 2 ** zoom;

/** The roundest step, in the pack's units, that is under half a point at a detail. */
export function gridStep(detail: number) {
  const halfPoint = (degreesPerPoint(detail) / 2) * UNITS_PER_DEGREE;
  return 10 ** Math.max(0, Math.floor(Math.log10(halfPoint)));
}

/** Moves the pack's reader to a record and returns it. */
export type Table = {length: number; seek(index: number): PbfReader};

/** Reads a table's directory and steps over its records without decoding them. */
export function readTable(reader: PbfReader): Table {
  const length = reader.readVarint();
  const offsets = reader.pos;
  const records = offsets + 4 * (length + 1);
  const seek = (index: number) => {
    reader.pos = offsets + 4 * index;
    reader.pos = records + reader.readFixed32();
    return reader;
  };
  seek(length);
  return {length, seek};
}

export function readList<T>(
  reader: PbfReader,
  readItem: (index: number) => T,
): T[] {
  const length = reader.readVarint();
  const items: T[] = [];
  for (let index = 0; index < length; index++) items.push(readItem(index));
  return items;
}
