import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subDays} from 'date-fns/subDays';
import type {Sql} from '../storage/database';

export type Period = 'week' | 'month' | 'all';

/** `day` is a calendar date, `yyyy-MM-dd`. */
export type DailyDistance = {day: string; distanceM: number};

export type Stats = {
  distanceM: number;
  activeSec: number;
  walkCount: number;
  /** Every dong walked in the period, not only the new ones. */
  dongCount: number;
  days: DailyDistance[];
};

const CHART_DAYS_FOR_ALL = 30;

export const localDay = (at: number | Date) => lightFormat(at, 'yyyy-MM-dd');

function chartDays(period: Period, now: number): string[] {
  const interval = {
    week: {start: startOfISOWeek(now), end: endOfISOWeek(now)},
    month: {start: startOfMonth(now), end: endOfMonth(now)},
    all: {start: startOfDay(subDays(now, CHART_DAYS_FOR_ALL - 1)), end: now},
  }[period];
  return eachDayOfInterval(interval).map(localDay);
}

/** A walk is counted on the day it started, and its figures on the days they were walked. */
export async function readStats(
  sql: Sql,
  period: Period,
  now: number,
): Promise<Stats> {
  const days = chartDays(period, now);
  const charted = [days[0]!, `${days.at(-1)}T24:00`];
  const range = period === 'all' ? ['0', '9'] : charted;

  const [totals] = await sql.query<Omit<Stats, 'days'>>(
    `SELECT total(distance_m) AS distanceM, total(active_sec) AS activeSec,
       (SELECT count(*) FROM walks
        WHERE state = 'ended' AND started_local BETWEEN ? AND ?) AS walkCount,
       (SELECT count(DISTINCT value) FROM walk_days, json_each(dongs)
        WHERE day BETWEEN ? AND ?) AS dongCount
     FROM walk_days WHERE day BETWEEN ? AND ?`,
    ...range,
    ...range,
    ...range,
  );
  const walked = await sql.query<DailyDistance>(
    `SELECT day, total(distance_m) AS distanceM
     FROM walk_days WHERE day BETWEEN ? AND ? GROUP BY day`,
    ...charted,
  );
  return {
    ...totals!,
    days: days.map(
      day => walked.find(entry => entry.day === day) ?? {day, distanceM: 0},
    ),
  };
}
