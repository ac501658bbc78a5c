/** No connection was available, or it was lost. A lost `COMMIT` may have succeeded. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super(`PostgreSQL is unavailable: ${String(cause)}`, { cause });
  }
}
