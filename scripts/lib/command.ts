/** Runs a script's body, and reports a failure as one line and a non-zero exit. */
export function runCommand(main: () => Promise<void> | void) {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
