import {useState} from 'react';
import {MAX_MEMO_LENGTH, memoLength} from '../../../core/storage/walks';
import {useSaveMemo, useWalk} from '../../hooks/records/walks';
import {useFailureSheet} from '../../hooks/useFailureSheet';
import {common} from '../../lib/commonMessages';

export type MemoDraft = ReturnType<typeof useMemoDraft>;

/** The memo as typed. It is saved at each change. */
export function useMemoDraft(walkId: string) {
  const stored = useWalk(walkId)?.memo ?? '';
  const [typed, setTyped] = useState<string>();
  const {mutate, isError} = useSaveMemo(walkId);
  const onError = useFailureSheet(common.saveFailed);
  const text = typed ?? stored;

  return {
    text,
    hasFailed: isError,
    change(next: string) {
      const fitting = trimToLimit(next, text);
      setTyped(fitting);
      mutate(fitting);
    },
    save(onSuccess?: () => void) {
      if (typed === undefined) onSuccess?.();
      else mutate(typed, {onSuccess, onError});
    },
  };
}

/** Cuts the end of what was just inserted, never text that was there before. */
function trimToLimit(next: string, before: string): string {
  const excess = memoLength(next) - MAX_MEMO_LENGTH;
  if (excess <= 0) return next;

  const characters = Array.from(next);
  const earlier = Array.from(before);
  let end = characters.length;
  while (earlier.length && earlier.pop() === characters[end - 1]) end--;
  characters.splice(Math.max(0, end - excess), excess);
  return characters.join('');
}
