import { MAX_FILE_MEGABYTES, truncateText } from '@tuckaway/contract';
import type { RejectedFile } from '../device/incomingShares';

const MAX_NAME_LENGTH = 60;

const EXPLANATIONS: Record<RejectedFile['reason'], string> = {
  tooLarge: `is over the limit of ${MAX_FILE_MEGABYTES}\u00A0MB.`,
  unreadable: "couldn't be read.",
};

/** Returns one line for each file. */
export function describeRejectedFiles(files: RejectedFile[]): string {
  return files
    .map(
      ({ name, reason }) =>
        `“${truncateText(name, MAX_NAME_LENGTH)}” ${EXPLANATIONS[reason]}`,
    )
    .join('\n');
}
