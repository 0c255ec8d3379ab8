/** A browser has no background task: its source calls the recorder directly. */
export function defineLocationTask() {}
