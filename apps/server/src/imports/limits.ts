import {
  BYTES_PER_MEGABYTE,
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_ITEM_COUNT,
} from '@tuckaway/contract';
import { ApiError } from '../http/ApiError';

export function assertSizeWithinLimit(
  byteCount: number,
  maxMegabytes: number,
): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ApiError('payload_too_large', IMPORT_TOO_LARGE_MESSAGE);
  }
}

export function assertEntryCountWithinLimit(entryCount: number): void {
  if (entryCount > MAX_IMPORT_ITEM_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `This file has more than the limit of ${MAX_IMPORT_ITEM_COUNT.toLocaleString('en-US')} saves. Split it into smaller files.`,
    );
  }
}
