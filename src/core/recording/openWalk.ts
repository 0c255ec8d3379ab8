import {lightFormat} from 'date-fns/lightFormat';
import type {Sql} from '../storage/database';
import {initialRules, type RuleState} from './rules';

/** The one walk that has not ended, as the database holds it. */
export type OpenWalk = {
  key: number;
  id: string;
  state: 'recording' | 'paused';
  /** Walking time up to `aliveAt`. */
  activeMs: number;
  /** The last sign of life: a batch of fixes, a heartbeat or a button. */
  aliveAt: number;
  /** When fixes last came, or began to be awaited. */
  heardAt: number;
  longestSilenceMs: number;
  /** It is paused because the app died, not because the walker asked. */
  interrupted: boolean;
  rules: RuleState;
};

export async function insertWalk(
  sql: Sql,
  {id, now, edition}: {id: string; now: number; edition: string},
): Promise<OpenWalk> {
  const [row] = await sql.query<{key: number}>(
    `INSERT INTO walks (id, state, started_at, started_local, updated_at, edition)
     VALUES (?, 'recording', ?, ?, ?, ?) RETURNING key`,
    id,
    now,
    lightFormat(now, "yyyy-MM-dd'T'HH:mm"),
    now,
    edition,
  );
  const walk: OpenWalk = {
    key: row!.key,
    id,
    state: 'recording',
    activeMs: 0,
    aliveAt: now,
    heardAt: now,
    longestSilenceMs: 0,
    interrupted: false,
    rules: initialRules(now),
  };
  await saveCheckpoint(sql, walk);
  return walk;
}

export async function readOpenWalk(sql: Sql): Promise<OpenWalk | null> {
  const [row] = await sql.query<{checkpoint: string}>(
    `SELECT checkpoint FROM walks WHERE state <> 'ended'`,
  );
  return row ? (JSON.parse(row.checkpoint) as OpenWalk) : null;
}

export async function saveCheckpoint(sql: Sql, walk: OpenWalk) {
  await sql.run(
    `UPDATE walks SET distance_m = ?, active_ms = ?, checkpoint = ?,
       updated_at = max(updated_at, ?) WHERE key = ?`,
    walk.rules.distanceM,
    walk.activeMs,
    JSON.stringify(walk),
    walk.aliveAt,
    walk.key,
  );
}

// Times are clamped below, because the phone's clock can step back.

export async function markPaused(sql: Sql, key: number, at: number) {
  await sql.run(`UPDATE walks SET state = 'paused' WHERE key = ?`, key);
  await sql.run('INSERT INTO pauses VALUES (?, ?, NULL)', key, at);
}

export async function markResumed(sql: Sql, key: number, at: number) {
  await sql.run(`UPDATE walks SET state = 'recording' WHERE key = ?`, key);
  await closePause(sql, key, at);
}

export async function markEnded(sql: Sql, key: number, at: number) {
  await closePause(sql, key, at);
  await sql.run(
    `UPDATE walks SET state = 'ended', ended_at = max(started_at, ?),
       checkpoint = NULL WHERE key = ?`,
    at,
    key,
  );
}

async function closePause(sql: Sql, key: number, at: number) {
  await sql.run(
    'UPDATE pauses SET to_at = max(from_at, ?) WHERE walk = ? AND to_at IS NULL',
    at,
    key,
  );
}
