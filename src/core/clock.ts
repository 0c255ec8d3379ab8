/** Milliseconds since the epoch, as the phone believes. It can step either way. */
export type Clock = {now(): number};
