import { MAX_SPACES_PER_USER, type Space } from '@tuckaway/contract';
import type { UserRecord } from '../../account/user';
import type { Transaction } from '../../db/database';
import type { ExportedSpace } from '../../exports/exportFormat';
import { createSpace } from '../../spaces/createSpace';
import { listSpaces } from '../../spaces/queries';

/** A name alone never matches a Space with other members, who would then see the items. */
function findMatchingSpace(
  spaces: Space[],
  { id, name, isPersonal }: ExportedSpace,
): Space | undefined {
  if (isPersonal) return spaces.find(space => space.isPersonal);
  return (
    spaces.find(space => space.id === id) ??
    spaces.find(
      space =>
        space.name === name && space.memberCount === 1 && !space.isPersonal,
    )
  );
}

/**
 * Maps the id of each exported Space to one of the user's, and creates the
 * missing ones without their members. A Space past the limit is left out.
 */
export async function restoreSpaces(
  transaction: Transaction,
  user: UserRecord,
  exportedSpaces: ExportedSpace[],
): Promise<Record<string, string>> {
  const spaces = await listSpaces(transaction, user.id);
  const spaceIds: Record<string, string> = {};
  let spaceCount = spaces.length;

  for (const exportedSpace of exportedSpaces) {
    const space = findMatchingSpace(spaces, exportedSpace);
    if (space) {
      spaceIds[exportedSpace.id] = space.id;
    } else if (spaceCount < MAX_SPACES_PER_USER) {
      spaceIds[exportedSpace.id] = await createSpace(transaction, {
        ownerId: user.id,
        name: exportedSpace.name,
        isPersonal: false,
      });
      spaceCount++;
    }
  }
  return spaceIds;
}
