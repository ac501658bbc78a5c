import * as contract from '@tuckaway/contract';
import {
  createReminder,
  getTimeInHours,
} from '../../../../test/support/reminders';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
} from '../../../../test/support/sharing';

const CONTRACT_FIELD_NAMES = Object.entries(contract)
  .filter(([name]) => /(Request|Query)Schema$/.test(name))
  .flatMap(([, schema]) => Object.keys(schema.shape ?? {}));

/** Creates an account with one of each resource, and values that its routes accept. */
export async function createRequestFixture(server) {
  const user = await server.createUser({ plan: 'pro' });
  const space = await createSharedSpace(user);
  const item = await user.saveItem({ body: 'Note', spaceId: space.id });
  const [category] = (await user.api.get(`/v1/spaces/${space.id}/categories`))
    .data.categories;
  const reminder = await createReminder(user, { itemId: item.id });
  const { token } = await createInvite(user, space);
  const { slug } = await createShareLink(user, item);

  return {
    user,
    validIdByCollection: {
      categories: category.id,
      channels: 'telegram',
      invite: token,
      invites: token,
      items: item.id,
      members: user.id,
      reminders: reminder.id,
      s: slug,
      'share-links': slug,
      'shared-items': slug,
      spaces: space.id,
    },
    validFields: {
      ...Object.fromEntries(
        CONTRACT_FIELD_NAMES.map(name => [name, undefined]),
      ),
      browserName: 'Chrome',
      channel: 'telegram',
      code: '123456',
      email: user.email,
      externalId: '1001',
      fireAt: getTimeInHours(1),
      ids: [item.id],
      itemId: item.id,
      kind: 'link',
      messageId: undefined,
      name: 'Garden',
      provider: 'google',
      q: 'note',
      receipt: 'receipt',
      savedVia: 'manual',
      spaceId: space.id,
      state: 'state',
      identityToken: 'token',
      authorizationCode: 'code',
      store: 'google',
      text: 'Note',
      timezone: 'Europe/Lisbon',
      url: 'https://pages.example/',
      verifier: 'verifier',
    },
  };
}
