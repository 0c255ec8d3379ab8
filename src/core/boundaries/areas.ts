import Flatbush from 'flatbush';
import type {PbfReader} from 'pbf';
import type {Box, LonLat} from '../geo';
import {readList, readTable, UNITS_PER_DEGREE} from './format';

/** MultiPolygon coordinates. */
export type Shape = LonLat[][][];

type Arc = {isMajor: boolean; points: LonLat[]};

/** One level of the country's subdivision. Areas are numbered from 0. */
export type Areas = {
  bounds: Box;
  /** The areas whose bounding box meets the given one. */
  search(box: Box): number[];
  box(area: number): Box;
  shape(area: number): Shape;
  /** Several shapes, and those of their edges that are borders of the level above. */
  outline(areas: number[]): {shapes: Shape[]; majorBorders: LonLat[][]};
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

  function readArc(arc: number): Arc {
    const isMajor = arcs.seek(arc).readBoolean();
    const points: LonLat[] = [];
    let x = 0;
    let y = 0;
    for (let i = 0, length = reader.readVarint(); i < length; i++) {
      // readSVarint, less the call that an interpreter pays for at each vertex.
      const dx = reader.readVarint();
      const dy = reader.readVarint();
      x += (dx >>> 1) ^ -(dx & 1);
      y += (dy >>> 1) ^ -(dy & 1);
      points[i] = [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];
    }
    return {isMajor, points};
  }

  /** Arcs are decoded once into `decoded`, and their points shared by both sides. */
  function readShape(area: number, decoded = new Map<number, Arc>()): Shape {
    function joinArcs(references: number[]): LonLat[] {
      const ring: LonLat[] = [];
      for (const reference of references) {
        const number = reference < 0 ? ~reference : reference;
        let arc = decoded.get(number);
        if (!arc) decoded.set(number, (arc = readArc(number)));
        // Each arc starts where the one before it ended.
        ring.pop();
        ring.push(
          ...(reference < 0 ? arc.points.slice().reverse() : arc.points),
        );
      }
      return ring;
    }
    readBox(area);
    const readRing = () => readList(reader, () => reader.readSVarint());
    return readList(reader, () => readList(reader, readRing)).map(rings =>
      rings.map(joinArcs),
    );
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
    shape: area => readShape(area),
    outline(chosen) {
      const decoded = new Map<number, Arc>();
      const shapes = chosen.map(area => readShape(area, decoded));
      const major = [...decoded.values()].filter(arc => arc.isMajor);
      return {shapes, majorBorders: major.map(arc => arc.points)};
    },
  };
}
