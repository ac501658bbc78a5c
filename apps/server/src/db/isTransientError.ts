import pg from 'pg';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';

const DEADLOCK_CODE = '40P01';

/** Returns whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof DatabaseUnavailableError ||
    (error instanceof pg.DatabaseError && error.code === DEADLOCK_CODE)
  );
}
