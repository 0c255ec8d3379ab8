import Flatbush from 'flatbush';
import type {PbfReader} from 'pbf';
import type {Box, LonLat} from '../geo';
import {readList, readTable, UNITS_PER_DEGREE} from './format';

/** MultiPolygon coordinates. */
export type Shape = LonLat[][][];

/** One level of the country's subdivision. Areas are numbered from 0. */
export type Areas = {
  bounds: Box;
  /** The areas whose bounding box meets the given one. */
  search(box: Box): number[];
  box(area: number): Box;
  shape(area: number): Shape;
  /** The edges of these areas that are also borders of the level above. */
  majorBorders(areas: number[]): LonLat[][];
};

/**
 * Neighbours share the arcs between them, so they meet exactly. A ring is a
 * list of arc numbers, in which `~n` is arc `n` backwards.
 */
export function readAreas(reader: PbfReader): Areas {
  // A copy, because the index needs aligned memory.
  const index = Flatbush.from(new Uint8Array(reader.readBytes()).buffer);
  const areas = readTable(reader);
  const arcs = readTable(reader);

  function readBox(area: number): Box {
    areas.seek(area);
    const edge = () => reader.readSVarint() / UNITS_PER_DEGREE;
    return [edge(), edge(), edge(), edge()];
  }

  function readRings(area: number): number[][][] {
    readBox(area);
    return readList(reader, () =>
      readList(reader, () => readList(reader, () => reader.readSVarint())),
    );
  }

  const isMajor = (arc: number) => arcs.seek(arc).readBoolean();

  function readArc(arc: number): LonLat[] {
    isMajor(arc);
    const points: LonLat[] = [];
    let x = 0;
    let y = 0;
    for (let i = 0, length = reader.readVarint(); i < length; i++) {
      x += reader.readSVarint();
      y += reader.readSVarint();
      points[i] = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
    }
    return points;
  }

  function joinArcs(ring: number[]): LonLat[] {
    const parts = ring.map((arc, position) => {
      const points = arc < 0 ? readArc(~arc).reverse() : readArc(arc);
      // Each arc starts where the one before it ended.
      if (position < ring.length - 1) points.pop();
      return points;
    });
    return ([] as LonLat[]).concat(...parts);
  }

  return {
    bounds: [index.minX, index.minY, index.maxX, index.maxY].map(
      edge => edge / UNITS_PER_DEGREE,
    ) as Box,
    search: box =>
      index.search(
        box[0] * UNITS_PER_DEGREE,
        box[1] * UNITS_PER_DEGREE,
        box[2] * UNITS_PER_DEGREE,
        box[3] * UNITS_PER_DEGREE,
      ),
    box: readBox,
    shape: area => readRings(area).map(rings => rings.map(joinArcs)),
    majorBorders(chosen) {
      const edges = new Set<number>();
      for (const area of chosen) {
        for (const arc of readRings(area).flat(2)) {
          edges.add(arc < 0 ? ~arc : arc);
        }
      }
      return [...edges].filter(isMajor).map(readArc);
    },
  };
}
