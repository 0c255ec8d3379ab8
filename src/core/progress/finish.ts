import type {Boundaries} from '../boundaries/pack';
import type {Sql} from '../storage/database';
import {evaluateBadges} from './badges';

export async function finishWalk(
  sql: Sql,
  boundaries: Boundaries,
  _walk: number,
) {
  await evaluateBadges(sql, boundaries);
}
