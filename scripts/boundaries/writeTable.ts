import {PbfWriter} from 'pbf';

// The inverses of `readList` and `readTable`.

export function writeList<T>(
  out: PbfWriter,
  items: T[],
  writeItem: (item: T, index: number) => void,
) {
  out.writeVarint(items.length);
  items.forEach(writeItem);
}

export function writeTable<T>(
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
