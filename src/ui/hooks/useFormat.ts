import {useIntl, type MessageDescriptor} from 'react-intl';
import {localDay} from '../../core/progress/stats';

type Values = Record<string, string | number>;

/** Messages, figures and dates in the walker's language. */
export function useFormat() {
  const intl = useIntl();

  const fixed = (value: number, digits: number) =>
    intl.formatNumber(value, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });

  // Read and shown as UTC, so that no time zone shifts what the wall clock said.
  const wallClock = (text: string, options: Intl.DateTimeFormatOptions) =>
    intl.formatDate(`${text}:00Z`, {...options, timeZone: 'UTC'});
  const day = (date: string, options: Intl.DateTimeFormatOptions) =>
    wallClock(`${date}T00:00`, options);

  return {
    t: (message: MessageDescriptor, values?: Values) =>
      intl.formatMessage(message, values),
    number: (value: number) => intl.formatNumber(value),
    km: (metres: number) => `${fixed(metres / 1000, 2)}\u00A0km`,
    percent: (value: number) => `${fixed(value, 1)}%`,
    duration,
    day,
    date: (at: number) => day(localDay(at), DATE),
    dateTime: (startedLocal: string) =>
      wallClock(startedLocal, {...DATE, hour: 'numeric', minute: '2-digit'}),
  };
}

const DATE = {year: 'numeric', month: 'short', day: 'numeric'} as const;

/** h:mm:ss */
function duration(seconds: number): string {
  const pad = (value: number) => String(Math.floor(value)).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${pad((seconds / 60) % 60)}:${pad(seconds % 60)}`;
}
