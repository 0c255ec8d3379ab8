import Flatbush from 'flatbush';
import {PbfWriter} from 'pbf';
import type {Shape} from '../../src/core/boundaries/areas';
import {
  FULL_DETAIL,
  PACK_SIGNATURE,
  UNITS_PER_DEGREE,
} from '../../src/core/boundaries/format';
import {METRES_PER_DEGREE, type LonLat} from '../../src/core/geo';
import {landAbroad} from './abroad';
import {namesOf} from './names';
import type {SourceDong} from './parseSource';
import {dissolve, innerPoint, sizeOf, snapToGrid, toMesh} from './topology';
import {writeAreas} from './writeAreas';
import {writeList, writeTable} from './writeTable';

type Header = {version: string; edition: string; isStandIn: boolean};

/** The inverse of `openBoundaries`. */
export function encodePack(dongs: SourceDong[], header: Header): Uint8Array {
  const dongShapes = dongs.map(({code, shape}) => {
    const snapped = snapToGrid(shape);
    if (sizeOf(snapped[0]!) > 0) return snapped;
    throw new Error(
      `dong ${code} has no area: it is a line, or crosses itself`,
    );
  });
  const centres = dongShapes.map(innerPoint);
  const spacings = spacingsOf(dongs, centres);
  const dongMesh = toMesh(dongShapes);

  function gather(level: 'district' | 'province') {
    const members = new Map<string, number[]>();
    dongs.forEach((dong, area) => {
      const {code} = dong[level];
      members.set(code, [...(members.get(code) ?? []), area]);
    });
    const groups = [...members.values()];
    const codes = [...members.keys()];
    return {
      groups,
      firstDongs: groups.map(group => dongs[group[0]!]!),
      areaOf: (dong: SourceDong) => codes.indexOf(dong[level].code),
      shapes: dissolve(dongMesh, groups),
    };
  }
  const districts = gather('district');
  const provinces = gather('province');

  const out = new PbfWriter();
  out.writeString(PACK_SIGNATURE);
  out.writeString(header.version);
  out.writeString(header.edition);
  out.writeBoolean(header.isStandIn);

  const divisions = dongs.flatMap(dong => [dong, dong.district, dong.province]);
  const names = [...new Set(divisions.map(({name}) => name))];
  const nameNumbers = new Map(names.map((name, number) => [name, number]));
  writeTable(out, names.map(namesOf), (record, {ko, en}) => {
    for (const text of [ko.full, ko.short, en.full, en.short]) {
      record.writeString(text);
    }
  });

  function writeDivision(
    record: PbfWriter,
    {code, name}: {code: string; name: string},
    centre: LonLat,
  ) {
    record.writeVarint(Number(code));
    for (const axis of centre) record.writeSVarint(axis);
    record.writeVarint(nameNumbers.get(name)!);
  }
  writeList(out, provinces.firstDongs, (dong, area) => {
    writeDivision(out, dong.province, innerPoint(provinces.shapes[area]!));
    out.writeVarint(provinces.groups[area]!.length);
  });
  writeList(out, districts.firstDongs, (dong, area) => {
    writeDivision(out, dong.district, innerPoint(districts.shapes[area]!));
    out.writeVarint(districts.groups[area]!.length);
    out.writeVarint(provinces.areaOf(dong));
  });
  writeTable(out, dongs, (record, dong, area) => {
    writeDivision(record, dong, centres[area]!);
    record.writeVarint(spacings[area]!);
    record.writeVarint(districts.areaOf(dong));
  });

  writeAreas(
    out,
    {
      shapes: dongShapes,
      details: [10.5, FULL_DETAIL],
      parents: dongs.map(districts.areaOf),
    },
    dongMesh,
  );
  writeAreas(out, {
    shapes: districts.shapes,
    details: [4, 5, 6, 7, 8, 9.5],
    parents: districts.firstDongs.map(provinces.areaOf),
  });
  writeAreas(out, {shapes: provinces.shapes, details: [3, 4.5, 6]});
  writeAreas(out, {shapes: landAbroad().map<Shape>(snapToGrid), details: [3]});
  return out.finish();
}

/** The metres from each centre to the nearest other. */
function spacingsOf(dongs: SourceDong[], centres: LonLat[]): number[] {
  const index = new Flatbush(centres.length);
  for (const centre of centres) index.add(...centre);
  index.finish();

  return centres.map(([x, y], area) => {
    const squash = Math.cos((y / UNITS_PER_DEGREE) * (Math.PI / 180));
    // The index does not know that a degree of longitude is the shorter.
    const near = index.neighbors(x, y, 8, Infinity, other => other !== area);
    const units = near.map(other => {
      const [otherX, otherY] = centres[other]!;
      if (otherX !== x || otherY !== y) {
        return Math.hypot((otherX - x) * squash, otherY - y);
      }
      throw new Error(
        `dongs ${dongs[area]!.code} and ${dongs[other]!.code} have the same shape`,
      );
    });
    const degrees = Math.min(1, Math.min(...units) / UNITS_PER_DEGREE);
    return Math.floor(degrees * METRES_PER_DEGREE);
  });
}
