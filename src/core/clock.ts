export type ClockReading = {
  /** Milliseconds since the epoch, as the phone believes. It can step either way. */
  wall: number;
  /** Milliseconds that never step, but may stand still while the phone sleeps. */
  steady: number;
  /** The phone has not slept between two readings that share this. */
  wakeId: number | null;
};

export type Clock = {
  /** The wall clock. */
  now(): number;
  read(): ClockReading;
};
