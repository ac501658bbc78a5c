import { randomUUID } from 'node:crypto';
import { createItem } from '../../apps/server/src/items/createItem';
import type { NewItem } from '../../apps/server/src/items/newItem';
import type { Services } from '../../apps/server/src/services';
import { createSpace } from '../../apps/server/src/spaces/createSpace';
import { insertMember } from '../../apps/server/src/spaces/queries';
import { addDuration } from '../../apps/server/src/time/addDuration';
import { createTestLogin } from '../server/createTestLogin';

const EDITOR_EMAIL = 'editor@tuckaway.example';

const NOTES = [
  {
    role: 'editor',
    ageInDays: 2,
    title: 'Train to Sintra',
    body: 'Leaves Rossio station twice an hour. Book palace tickets before the trip, and take the bus up the hill.',
  },
  {
    role: 'owner',
    ageInDays: 4,
    title: 'Flights and hotel',
    body: 'We land on Friday at 10:40. The hotel in Alfama keeps our luggage until check-in.',
  },
  {
    role: 'editor',
    ageInDays: 6,
    title: 'Custard tart recipe',
    body: 'Puff pastry, egg yolks, milk, sugar and cinnamon. Bake in a very hot oven for 12 minutes.',
  },
  {
    role: 'owner',
    ageInDays: 9,
    title: 'Shared budget',
    body: '600 euros each in the joint account. Use the card with no exchange fee, and split expenses at the end.',
  },
];

/** Creates a Space that `ownerId` shares with a second test login, with notes by both. */
export async function loadSampleSpace(
  services: Services,
  ownerId: string,
): Promise<void> {
  const { user: editor } = await createTestLogin(services, {
    email: EDITOR_EMAIL,
  });
  const now = services.clock.getCurrentTime();

  await services.database.runTransaction(async transaction => {
    const spaceId = await createSpace(transaction, {
      ownerId,
      name: 'Lisbon trip',
      isPersonal: false,
    });
    await insertMember(transaction, {
      spaceId,
      userId: editor.id,
      role: 'editor',
    });

    for (const { role, ageInDays, title, body } of NOTES) {
      const userId = role === 'owner' ? ownerId : editor.id;
      const savedAt = addDuration(now, { days: -ageInDays }).toISOString();
      const newItem: NewItem = {
        id: randomUUID(),
        kind: 'note',
        savedVia: 'manual',
        spaceId,
        savedAt,
        title,
        body,
      };
      await createItem(transaction, { userId, newItem, now });
    }
  });
}
