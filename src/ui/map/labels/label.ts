import type {Division} from '../../../core/boundaries/pack';
import type {LonLat} from '../../../core/geo';
import type {Size} from '../camera';

// Names are views pinned to the map, because a text layer on a phone would need
// glyph files from the network.

/** The sizes of each kind of name. `MapLabel` draws by these, and `measure` predicts it. */
export const TYPE = {
  /** One of the last dongs of a district. */
  gap: {size: 12, line: 20, pad: 7},
  unwalked: {size: 11.5, line: 14, pad: 2},
  walked: {size: 11, line: 14, pad: 2},
  /** A district over the close view, on one line with its count. */
  banner: {size: 12.5, line: 22, pad: 9},
  /** A district or province in the far views, over its count. */
  territory: {size: 10, line: 11, pad: 2},
  /** Only for bearings: an island, or an untouched district of another province. */
  quiet: {size: 10, line: 12, pad: 1},
};

export type Face = {
  kind: keyof typeof TYPE;
  text: string;
  /** "11/16" */
  count?: string;
  progress?: 'started' | 'finished';
};

export type Label = Size & {
  key: string;
  face: Face;
  at: LonLat;
  division?: Division;
  /** A line from the place to a name that stands away from it. */
  leader?: LonLat[];
};

/** Pretendard Bold's advances, in ems, rounded up. */
function emsOf(text: string) {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const letter = text[index]!;
    if (letter > '\u2000') ems += 0.87;
    else if (' ·,Iijl'.includes(letter)) ems += 0.27;
    else if ('-/rt1'.includes(letter)) ems += 0.42;
    else if ('MWmw'.includes(letter)) ems += 0.88;
    else ems += letter < 'a' ? 0.66 : 0.59;
  }
  return ems;
}

export const countText = ({count, progress}: Face) =>
  progress === 'finished' ? `✓ ${count}` : count;

export function measure(face: Face): Size {
  const {size, line, pad} = TYPE[face.kind];
  const name = emsOf(face.text);
  const count = emsOf(countText(face) ?? '');
  const isStacked = face.kind === 'territory' && count > 0;
  const ems = isStacked ? Math.max(name, count) : name + (count && count + 0.4);
  return {width: ems * size + 2 * pad, height: isStacked ? 2 * line + 1 : line};
}
