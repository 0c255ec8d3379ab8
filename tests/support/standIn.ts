import fs from 'node:fs';
import {openBoundaries} from '../../src/core/boundaries/pack';
import type {GeoPoint} from '../../src/core/geo';

export const STAND_IN_FILE = '.cache/stand-in.pack';

export const openStandIn = () => openBoundaries(fs.readFileSync(STAND_IN_FILE));

/** The middle of 가상{n}동. Cells are about 885 m wide, and n + 1 lies to the east. */
export const cell = (n: number): GeoPoint => ({
  lon: 126.685 + ((n - 1) % 60) * 0.01,
  lat: 37.275 + Math.floor((n - 1) / 60) * 0.01,
});

export const codeOf = (n: number) => String(9_000_000_000 + n);

/** The cell's name on an English screen. */
export const nameOf = (n: number) => `Gasang ${n}-dong`;

export const cells = (first: number, count: number) =>
  Array.from({length: count}, (_, index) => cell(first + index));
