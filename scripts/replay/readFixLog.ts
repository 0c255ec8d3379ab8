import fs from 'node:fs';
import {parse, type Info} from 'csv-parse/sync';
import {parseISO} from 'date-fns/parseISO';
import type {Fix} from '../../src/core/recording/fix';

const COLUMNS = ['t', 'lat', 'lon', 'accuracyM'];
const MAX_BYTES = 50e6;
const SEPARATORS = [',', ';', '\t', '|'];
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const ZONED_TIME =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;

/** Reads a CSV fix log. An error names the file, the line and the cause. */
export function readFixLog(file: string): Fix[] {
  try {
    if (fs.statSync(file).size > MAX_BYTES) {
      throw new Error(`it is over the limit of ${MAX_BYTES / 1e6} MB`);
    }
    return parseFixLog(fs.readFileSync(file));
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, {cause});
  }
}

function parseFixLog(bytes: Buffer): Fix[] {
  const {delimiter, names, line} = findHeader(bytes);
  const positions = COLUMNS.map(name => names.indexOf(name.toLowerCase()));
  const fixes = readRows(bytes, delimiter)
    .filter(({info}) => info.lines > line)
    .map(({record, info}) => {
      try {
        if (record.slice(names.length).some(Boolean)) {
          throw new Error('it has more fields than the header');
        }
        return toFix(positions.map(position => record[position]));
      } catch (cause) {
        const {message} = cause as Error;
        throw new Error(`line ${info.lines}: ${message}`, {cause});
      }
    });
  if (!fixes.length)
    throw new Error(`line ${line}: no fixes follow the header`);
  if (fixes.every(fix => fix.accuracyM === null)) {
    throw new Error(`line ${line}: the accuracyM column is empty`);
  }
  return fixes;
}

/** The header may follow a title, and its separator is the file's. */
function findHeader(bytes: Buffer) {
  for (const delimiter of SEPARATORS) {
    for (const {record, info} of readRows(bytes, delimiter, {isProbe: true})) {
      const names = record.map(name => name.toLowerCase());
      if (COLUMNS.every(name => names.includes(name.toLowerCase()))) {
        return {delimiter, names, line: info.lines};
      }
    }
  }
  throw new Error(`line 1: expected a header with ${COLUMNS.join()}`);
}

function readRows(bytes: Buffer, delimiter: string, {isProbe = false} = {}) {
  return parse(bytes, {
    bom: true,
    delimiter,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    trim: true,
    ...(isProbe && {to: 20, skip_records_with_error: true}),
  }) as unknown as {record: string[]; info: Info}[];
}

function toFix([t, lat, lon, accuracyM]: (string | undefined)[]): Fix {
  return {
    t: toTime(t),
    lat: toNumber('lat', lat),
    lon: toNumber('lon', lon),
    // Phones do report fixes with no accuracy; the recorder drops them.
    accuracyM: accuracyM === '' ? null : toNumber('accuracyM', accuracyM),
  };
}

function toTime(text = ''): number {
  const upper = text.toUpperCase();
  const time = ZONED_TIME.test(upper) ? parseISO(upper).getTime() : NaN;
  if (Number.isNaN(time)) {
    throw new Error(
      `t is "${text}", not an ISO time with a zone, such as 2026-05-10T01:23:00Z`,
    );
  }
  return time;
}

function toNumber(column: string, text = ''): number {
  if (!DECIMAL.test(text)) {
    throw new Error(`${column} is "${text}", not a number`);
  }
  return Number(text.replace(',', '.'));
}
