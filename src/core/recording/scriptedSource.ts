import type {Clock} from '../clock';
import type {Fix, FixSource} from './fix';

export type ScriptedSource = FixSource &
  Clock & {
    readonly isRunning: boolean;
    setTime(t: number): void;
    /** Hands fixes to the subscriber, if any, and waits until they are stored. */
    deliver(fixes: Fix[]): Promise<void>;
  };

/** A fix source and clock that a script drives: for replay, the demo and tests. */
export function createScriptedSource(startAt: number): ScriptedSource {
  let time = startAt;
  let subscriber: Parameters<FixSource['subscribe']>[0] | null = null;
  return {
    get isRunning() {
      return subscriber !== null;
    },
    now: () => time,
    setTime(t) {
      time = t;
    },
    subscribe(onFix) {
      subscriber = onFix;
      return Promise.resolve();
    },
    stop() {
      subscriber = null;
      return Promise.resolve();
    },
    async deliver(fixes) {
      await subscriber?.(fixes);
    },
  };
}
