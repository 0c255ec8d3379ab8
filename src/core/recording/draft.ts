import type {Boundaries} from '../boundaries/pack';
import type {Place} from '../geo';
import {evaluateBadges} from '../progress/badges';
import {enterDongs} from '../progress/visits';
import type {Sql} from '../storage/database';
import {savePoints} from '../storage/points';
import type {Fix} from './fix';
import {
  markEnded,
  markPaused,
  markResumed,
  saveCheckpoint,
  type OpenWalk,
} from './openWalk';
import {judgeBatch, judgeStop, noRuling} from './rules';

export type Batch = {fixes: Fix[]; receivedAt: number};

/**
 * A change to the open walk, built up step by step and then saved whole.
 * Nothing outside it is touched before `save`, so a failed one can be dropped.
 */
export class Draft {
  private walk: OpenWalk;
  private ruling;
  private marks: [mark: typeof markPaused, at: number][] = [];
  private isEnded = false;

  constructor(
    walk: OpenWalk,
    private boundaries: Boundaries,
  ) {
    this.walk = {...walk};
    this.ruling = noRuling(walk.rules);
  }

  private dongAt = ({lon, lat}: Place) =>
    this.boundaries.dongAt(lon, lat)?.code ?? null;

  get aliveAt() {
    return this.walk.aliveAt;
  }

  /** Counts the time since the last sign of life, unless the walk is paused. */
  liveUntil(now: number) {
    const {walk} = this;
    if (walk.state === 'recording') {
      walk.activeMs += Math.max(0, now - walk.aliveAt);
    }
    walk.aliveAt = now;
  }

  receive({fixes, receivedAt}: Batch) {
    this.hearAt(receivedAt);
    this.liveUntil(receivedAt);
    this.ruling = judgeBatch(this.ruling, fixes, receivedAt, this.dongAt);
  }

  /** Pauses at the last sign of life. */
  pause({interrupted}: {interrupted: boolean}) {
    if (this.walk.state === 'paused') return;
    this.closeSegment();
    this.walk.state = 'paused';
    this.walk.interrupted = interrupted;
    this.marks.push([markPaused, this.aliveAt]);
  }

  /** Opens a new segment. Fixes dated before now are taken as cached, unless kept. */
  resume(now: number, {keepsEarlierFixes = false} = {}) {
    const {walk} = this;
    this.liveUntil(now);
    if (walk.state === 'paused') this.marks.push([markResumed, now]);
    if (walk.interrupted) this.hearAt(now);
    this.closeSegment();
    this.ruling.state.notBefore = keepsEarlierFixes ? null : now;
    walk.state = 'recording';
    walk.interrupted = false;
    walk.heardAt = now;
  }

  /** Ends at the last sign of life. */
  end() {
    this.closeSegment();
    this.marks.push([markEnded, this.aliveAt]);
    this.isEnded = true;
  }

  /** Call this inside a transaction. */
  async save(sql: Sql) {
    const {state, points, entries} = this.ruling;
    const walk = {...this.walk, rules: state};
    await savePoints(sql, walk.key, points);
    const firstVisits = await enterDongs(sql, walk.key, entries);
    await saveCheckpoint(sql, walk);
    for (const [mark, at] of this.marks) await mark(sql, walk.key, at);
    if (this.isEnded) await evaluateBadges(sql, this.boundaries);
    return {walk: this.isEnded ? null : walk, points, firstVisits};
  }

  private closeSegment() {
    this.ruling = judgeStop(this.ruling, this.dongAt);
  }

  private hearAt(now: number) {
    const {walk} = this;
    walk.longestSilenceMs = Math.max(walk.longestSilenceMs, now - walk.heardAt);
    walk.heardAt = now;
  }
}
