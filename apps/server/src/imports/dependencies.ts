import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import type { Clock } from '../time/clock';
import type { ImportParser } from './parsing/importParser';

export interface ImportDependencies {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
  importParser: ImportParser;
}
