import { ERROR_STATUS_BY_CODE } from '@tuckaway/contract';
import type { RequestError } from '../api/requestError';

/** Whether the server rejected the request itself, so that resending cannot help. */
export function isRefusal({ code }: RequestError): boolean {
  return (
    code !== null &&
    code !== 'rate_limited' &&
    code !== 'unauthenticated' &&
    ERROR_STATUS_BY_CODE[code] < 500
  );
}
