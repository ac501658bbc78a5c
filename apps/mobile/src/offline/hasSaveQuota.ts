import type { Usage } from '@tuckaway/contract';

/** `usage` may be cached from a period that has since ended. */
export function hasSaveQuota({
  saveCount,
  saveLimit,
  savesResetAt,
}: Usage): boolean {
  return (
    saveLimit === null ||
    saveCount < saveLimit ||
    Date.parse(savesResetAt) <= Date.now()
  );
}
