import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import { insertFileWrite } from './queries';

/** Neither delays nor fails the write: without its record, cleanup keeps the file. */
export function recordFileWrite(
  { database, logger }: { database: Database; logger: Logger },
  fileRef: string,
): void {
  insertFileWrite(database, fileRef).catch((error: unknown) =>
    logger.warn({ err: error, fileRef }, 'Recording a file write failed'),
  );
}
