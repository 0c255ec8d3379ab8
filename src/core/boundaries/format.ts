import type {PbfReader} from 'pbf';

// What the pack's writer (scripts/boundaries) and its readers agree on.
// docs/boundaries.md describes the layout.

export const PACK_SIGNATURE = 'dong-pack/1';

/** Coordinates are whole millionths of a degree, about 0.1 m. */
export const UNITS_PER_DEGREE = 1e6;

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
