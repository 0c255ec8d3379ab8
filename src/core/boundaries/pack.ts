import {PbfReader} from 'pbf';
import type {LonLat} from '../geo';
import {readAreas, type Areas} from './areas';
import {PACK_SIGNATURE, readList, readTable, UNITS_PER_DEGREE} from './format';
import {createLookup} from './lookup';

type Division = {
  /** Its number in the matching level of `Boundaries.areas`. */
  area: number;
  code: string;
  name: string;
  /** A point well inside it, which a true centroid is not always. */
  centre: LonLat;
};

/** A sido: a province or metropolitan city. */
export type Province = Division & {dongCount: number};
/** A sigungu: a city, county or district. */
export type District = Division & {dongCount: number; province: Province};
export type Dong = Division & {district: District};

export type Level = 'dong' | 'district' | 'province';

export type Boundaries = {
  /** The edition's date, as shown to people. */
  version: string;
  /** Differs whenever the source's content does. */
  edition: string;
  isStandIn: boolean;
  dongCount: number;
  provinces: Province[];
  districts: District[];
  /** Dongs are at the source's full detail; the other two are simplified. */
  areas: Record<Level, Areas>;
  dong(area: number): Dong;
  dongByCode(code: string): Dong | undefined;
  dongAt(lon: number, lat: number): Dong | null;
  /** True on Korean land and on the water within about 10 km of it. */
  isNearKorea(lon: number, lat: number): boolean;
};

const COASTAL_WATERS_DEGREES = 0.1;

/** Opens a pack. Dongs and shapes are decoded only when they are asked for. */
export function openBoundaries(bytes: Uint8Array): Boundaries {
  const reader = new PbfReader(bytes);
  if (reader.readString() !== PACK_SIGNATURE) {
    throw new Error('The bundled boundary pack is damaged.');
  }
  const version = reader.readString();
  const edition = reader.readString();
  const isStandIn = reader.readBoolean();

  const readCentre = (): LonLat => [
    reader.readSVarint() / UNITS_PER_DEGREE,
    reader.readSVarint() / UNITS_PER_DEGREE,
  ];
  const readDivision = (area: number): Division => ({
    area,
    code: reader.readString(),
    centre: readCentre(),
    name: reader.readString(),
  });

  const provinces = readList(reader, area =>
    Object.assign(readDivision(area), {dongCount: reader.readVarint()}),
  );
  const districts = readList(reader, area =>
    Object.assign(readDivision(area), {
      dongCount: reader.readVarint(),
      province: provinces[reader.readVarint()]!,
    }),
  );
  const dongTable = readTable(reader);
  const areas = {
    dong: readAreas(reader),
    district: readAreas(reader),
    province: readAreas(reader),
  };

  /** The map needs thousands of dongs at once, but the names of only a few. */
  class PackedDong implements Dong {
    readonly code: string;
    readonly centre: LonLat;
    readonly district: District;
    private readonly nameAt: number;

    constructor(readonly area: number) {
      this.code = String(dongTable.seek(area).readVarint());
      this.centre = readCentre();
      this.district = districts[reader.readVarint()]!;
      this.nameAt = reader.pos;
    }
    get name() {
      reader.pos = this.nameAt;
      return reader.readString();
    }
  }
  const dongs = new Array<Dong | undefined>(dongTable.length);
  const dong = (area: number) => (dongs[area] ??= new PackedDong(area));

  let dongsByCode: Map<string, Dong> | undefined;
  function indexCodes() {
    const index = new Map<string, Dong>();
    for (let area = 0; area < dongTable.length; area++) {
      const each = dong(area);
      index.set(each.code, each);
    }
    return index;
  }

  const areaAt = createLookup(areas.dong);

  return {
    version,
    edition,
    isStandIn,
    dongCount: dongTable.length,
    provinces,
    districts,
    areas,
    dong,
    dongByCode: code => (dongsByCode ??= indexCodes()).get(code),
    dongAt(lon, lat) {
      const area = areaAt(lon, lat);
      return area < 0 ? null : dong(area);
    },
    isNearKorea(lon, lat) {
      const reach = COASTAL_WATERS_DEGREES;
      return (
        areas.dong.search([lon - reach, lat - reach, lon + reach, lat + reach])
          .length > 0
      );
    },
  };
}
