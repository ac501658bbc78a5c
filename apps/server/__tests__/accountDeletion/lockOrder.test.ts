import { expect, it } from 'vitest';
import {
  createSharedSpace,
  createShareLink,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntilQueryIsBlocked } from '../../../../test/support/waitUntilQueryIsBlocked';
import { deleteMember } from '../../src/spaces/memberQueries';
import { lockSpace } from '../../src/spaces/queries';

const server = useTestServer({ environment: { ROLE: 'api' } });

it('does not deadlock with a member who leaves a current and a former Space of the user', async () => {
  const user = await server.createUser();
  const owner = await server.createUser();
  const [formerSpace, currentSpace] = [
    await createSharedSpace(owner, user),
    await createSharedSpace(owner, user),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));
  const item = await user.saveItem({ body: 'Kettle', spaceId: formerSpace.id });
  await createShareLink(owner, item);
  await removeMember(owner, formerSpace, user);

  let deletion;
  await server.database.runTransaction(async transaction => {
    const membership = { spaceId: formerSpace.id, userId: owner.id };
    await lockSpace(transaction, owner.id, formerSpace.id);
    await deleteMember(transaction, membership);
    deletion = user.api.delete('/v1/me', { data: { confirmation: 'DELETE' } });
    await waitUntilQueryIsBlocked(server.database);
    await lockSpace(transaction, owner.id, currentSpace.id);
  });

  expect((await deletion).status).toBe(204);
});
