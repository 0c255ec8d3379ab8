import fs from 'node:fs';

const PAGE_BYTES = 4096;

/** A fix's latitude and longitude, as the database's file holds them. */
export function storedBytesOf({lat, lon}) {
  const bytes = Buffer.alloc(8);
  bytes.writeInt32BE(Math.round(lat * 1e7));
  bytes.writeInt32BE(Math.round(lon * 1e7), 4);
  return bytes;
}

/** Spoils the header of the page of points that holds this fix, in a closed database. */
export function damagePageOf(file, fix) {
  const bytes = fs.readFileSync(file);
  const found = bytes.indexOf(storedBytesOf(fix));
  const page = found - (found % PAGE_BYTES);
  const LEAF = 0x0a;
  if (bytes[page] !== LEAF) throw new Error('That fix is in no leaf page.');
  fs.writeFileSync(file, bytes.fill(0xff, page, page + 8));
}
