import {parseISO} from 'date-fns/parseISO';

const ZONED_TIME =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/i;

/** NaN unless it is an ISO time with a zone. One with no zone could be any of several. */
export const parseZonedTime = (text: string) =>
  ZONED_TIME.test(text) ? parseISO(text.toUpperCase()).getTime() : NaN;
