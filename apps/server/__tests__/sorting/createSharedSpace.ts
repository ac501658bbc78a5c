import { createSpace } from '../../src/spaces/createSpace';
import { insertMember } from '../../src/spaces/queries';

/** Returns the id of a new Space with an owner and an editor. */
export function createSharedSpace(server, { owner, editor }) {
  return server.database.runTransaction(async transaction => {
    const spaceId = await createSpace(transaction, {
      ownerId: owner.id,
      name: 'Flat',
      isPersonal: false,
    });
    await insertMember(transaction, {
      spaceId,
      userId: editor.id,
      role: 'editor',
    });
    return spaceId;
  });
}
