import {useState} from 'react';
import {defineMessages} from 'react-intl';
import {Button} from '../../components/Button';
import {useLiveWalk} from '../../contexts/liveWalk';
import {useLastWalkedAt} from '../../hooks/records/cut';
import {useDeleteWalk} from '../../hooks/records/deletion';
import {useEndWalk} from '../../hooks/useEndWalk';
import {useFormat} from '../../hooks/useFormat';

const FORGOTTEN_AFTER_MS = 10 * 60_000;

const m = defineMessages({
  endAt: {
    id: 'endWalk.endAt',
    defaultMessage: 'End at {time}, when you last walked',
  },
  discard: {id: 'endWalk.discard', defaultMessage: 'Discard walk'},
});

type Ending = NonNullable<ReturnType<typeof useEnding>>;

/**
 * The ways in which the open walk can end; null while they are being read. They
 * are fixed at first sight, so that no fix moves a button under a finger.
 */
export function useEnding(walkId: string) {
  const walk = useLiveWalk(live => live.walk);
  const isUnsaved = useLiveWalk(live => live.isUnsaved);
  const isEmpty = !!walk?.isEmpty && !isUnsaved;
  const [first] = useState({isEmpty, isUnsaved, aliveAt: walk?.aliveAt ?? 0});
  const walkedAt = useLastWalkedAt(walkId);
  const end = useEndWalk(walkId);
  const discard = useDeleteWalk(walkId);
  if (walkedAt === undefined) return null;

  const wasForgotten =
    !first.isUnsaved &&
    walkedAt !== null &&
    first.aliveAt - walkedAt > FORGOTTEN_AFTER_MS;
  return {
    end,
    discard,
    earlierAt: wasForgotten ? walkedAt : undefined,
    offersDiscard: first.isEmpty,
    hasNoRoute: first.isEmpty && isEmpty,
    isBusy: end.isPending || discard.isPending,
  };
}

type Props = {
  ending: Ending;
  endLabel: string;
  /** The first button is the sheet's main action. */
  leads: boolean;
  disabled?: boolean;
};

export function EndButtons({ending, endLabel, leads, disabled}: Props) {
  const {t, time} = useFormat();
  const {end, discard, earlierAt} = ending;
  const isOff = disabled || ending.isBusy;
  const button = (label: string, at: number | undefined) => (
    <Button
      kind={leads && at === earlierAt ? 'primary' : 'secondary'}
      label={label}
      isBusy={end.isPending && end.variables === at}
      disabled={isOff}
      onPress={() => end.mutate(at)}
    />
  );

  return (
    <>
      {earlierAt !== undefined &&
        button(t(m.endAt, {time: time(earlierAt)}), earlierAt)}
      {button(endLabel, undefined)}
      {ending.offersDiscard && (
        <Button
          kind="dangerOutline"
          label={t(m.discard)}
          isBusy={discard.isPending}
          disabled={isOff || !ending.hasNoRoute}
          onPress={discard.mutate}
        />
      )}
    </>
  );
}
