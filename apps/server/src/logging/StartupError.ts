/** A set-up fault whose message tells the operator what to do. */
export class StartupError extends Error {}

/** Prints a `StartupError` without its stack trace, and exits. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
