import Flatbush from 'flatbush';
import {PbfWriter} from 'pbf';
import type {Shape} from '../../src/core/boundaries/areas';
import {PACK_SIGNATURE} from '../../src/core/boundaries/format';
import {boxAround, type LonLat} from '../../src/core/geo';
import type {SourceDong} from './parseSource';
import {dissolve, generalise, innerPoint, snapToGrid, toMesh} from './topology';

/** The smallest feature that each overview keeps. */
const DISTRICT_DETAIL_M = 170;
const PROVINCE_DETAIL_M = 650;

type Header = {version: string; edition: string; isStandIn: boolean};

/** The inverse of `openBoundaries`. */
export function encodePack(dongs: SourceDong[], header: Header): Uint8Array {
  const dongShapes = dongs.map(dong => snapToGrid(dong.shape));
  const dongMesh = toMesh(dongShapes);

  function gather(level: 'district' | 'province', detailM: number) {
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
      shapes: generalise(dissolve(dongMesh, groups), detailM),
    };
  }
  const districts = gather('district', DISTRICT_DETAIL_M);
  const provinces = gather('province', PROVINCE_DETAIL_M);

  const out = new PbfWriter();
  out.writeString(PACK_SIGNATURE);
  out.writeString(header.version);
  out.writeString(header.edition);
  out.writeBoolean(header.isStandIn);
  writeList(out, provinces.firstDongs, (dong, area) => {
    writeDivision(out, dong.province, provinces.shapes[area]!);
    out.writeVarint(provinces.groups[area]!.length);
  });
  writeList(out, districts.firstDongs, (dong, area) => {
    writeDivision(out, dong.district, districts.shapes[area]!);
    out.writeVarint(districts.groups[area]!.length);
    out.writeVarint(provinces.areaOf(dong));
  });
  writeTable(out, dongs, (record, dong, area) => {
    record.writeVarint(Number(dong.code));
    writeCentre(record, dongShapes[area]!);
    record.writeVarint(districts.areaOf(dong));
    record.writeString(dong.name);
  });
  writeAreas(out, dongShapes, dongs.map(districts.areaOf), dongMesh);
  writeAreas(out, districts.shapes, districts.firstDongs.map(provinces.areaOf));
  writeAreas(out, provinces.shapes, []);
  return out.finish();
}

function writeDivision(
  out: PbfWriter,
  {code, name}: {code: string; name: string},
  shape: Shape,
) {
  out.writeString(code);
  writeCentre(out, shape);
  out.writeString(name);
}

function writeCentre(out: PbfWriter, shape: Shape) {
  for (const axis of innerPoint(shape)) out.writeSVarint(axis);
}

function writeAreas(
  out: PbfWriter,
  shapes: Shape[],
  parents: number[],
  mesh = toMesh(shapes),
) {
  const boxes = shapes.map(shape => boxAround(shape.flat(2)));
  const index = new Flatbush(boxes.length, 8, Int32Array);
  for (const box of boxes) index.add(...box);
  index.finish();
  out.writeBytes(new Uint8Array(index.data));

  writeTable(out, mesh.areas, (record, {arcs}, area) => {
    for (const edge of boxes[area]!) record.writeSVarint(edge);
    writeList(record, arcs, rings =>
      writeList(record, rings, ring =>
        writeList(record, ring, arc => record.writeSVarint(arc)),
      ),
    );
  });

  const parentsBeside = mesh.topology.arcs.map(() => new Set<unknown>());
  mesh.areas.forEach(({arcs}, area) => {
    for (const arc of arcs.flat(2)) {
      parentsBeside[arc < 0 ? ~arc : arc]!.add(parents[area]);
    }
  });
  writeTable(out, mesh.topology.arcs as LonLat[][], (record, points, arc) => {
    record.writeBoolean(parentsBeside[arc]!.size > 1);
    writeList(record, points, ([x, y], position) => {
      const [lastX, lastY] = points[position - 1] ?? [0, 0];
      record.writeSVarint(x - lastX);
      record.writeSVarint(y - lastY);
    });
  });
}

function writeList<T>(
  out: PbfWriter,
  items: T[],
  writeItem: (item: T, index: number) => void,
) {
  out.writeVarint(items.length);
  items.forEach(writeItem);
}

function writeTable<T>(
  out: PbfWriter,
  items: T[],
  writeRecord: (record: PbfWriter, item: T, index: number) => void,
) {
  const records = new PbfWriter();
  writeList(out, items, (item, index) => {
    out.writeFixed32(records.pos);
    writeRecord(records, item, index);
  });
  out.writeFixed32(records.pos);
  const bytes = records.finish();
  out.realloc(bytes.length);
  out.buf.set(bytes, out.pos);
  out.pos += bytes.length;
}
