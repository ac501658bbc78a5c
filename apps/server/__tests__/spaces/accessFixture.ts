import { randomUUID } from 'node:crypto';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { runImport } from '../../../../test/support/imports';
import { createReminder } from '../../../../test/support/reminders';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
  removeMember,
} from '../../../../test/support/sharing';
import { waitUntil } from '../../../../test/support/waitUntil';

const PARAMETER = /:([a-z]\w+)(?=["/]|$)/g;

const BOOKMARK_FILE =
  '<!DOCTYPE NETSCAPE-Bookmark-file-1><DL><DT><A HREF="https://soup.example/">Soup</A></DL>';

async function createSuggestion({ owner, space }) {
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await owner.saveItem({ title, body: 'A recipe #pasta', spaceId: space.id });
  }
  const { listSuggestions } = createSortingClient(owner, space.id);
  return waitUntil(async () => (await listSuggestions('Recipes'))[0]);
}

async function savePhoto({ owner, space }) {
  const bytes = await createSolidImage();
  const file = new File([bytes], 'door.png', { type: 'image/png' });
  return owner.saveProcessedItem({ file, spaceId: space.id });
}

async function createRoutingRule({ owner, space }) {
  const { moveItem, listRules } = createSortingClient(owner, space.id);
  for (const title of ['One', 'Two']) {
    const fields = { title, body: 'A recipe #pasta', spaceId: space.id };
    await moveItem(await owner.saveProcessedItem(fields), 'Travel');
  }
  const [rule] = await listRules();
  return rule;
}

async function pairBrowser({ owner: { api } }) {
  const { code } = (await api.post('/v1/pairing-codes')).data;
  await api.post('/v1/auth/browser-sessions', { code, browserName: 'Chrome' });
  return (await api.get('/v1/browsers')).data.browsers[0];
}

const PARAMETER_FACTORIES = {
  newId: () => randomUUID(),
  channel: () => 'telegram',
  space: ({ space }) => space.id,
  item: ({ item }) => item.id,
  editor: ({ editor }) => editor.id,
  personalSpace: ({ owner }) => owner.personalSpaceId,
  invite: async ({ owner, space }) => (await createInvite(owner, space)).id,
  inviteToken: async ({ owner, space }) =>
    (await createInvite(owner, space)).token,
  slug: async ({ owner, item }) => (await createShareLink(owner, item)).slug,
  reminder: async ({ owner, item }) =>
    (await createReminder(owner, { itemId: item.id })).id,
  photo: async fixture => (await savePhoto(fixture)).id,
  photoSlug: async fixture =>
    (await createShareLink(fixture.owner, await savePhoto(fixture))).slug,
  rule: async fixture => (await createRoutingRule(fixture)).id,
  browser: async fixture => (await pairBrowser(fixture)).id,
  import: async ({ owner }) => (await runImport(owner, BOOKMARK_FILE)).id,
  suggestion: async fixture => (await createSuggestion(fixture)).id,
  category: async ({ owner, space }) =>
    (await createSortingClient(owner, space.id).getCategory('Recipes')).id,
};

export async function substituteParameters(template, fixture) {
  let text = template;
  for (const [parameter, name] of template.matchAll(PARAMETER)) {
    text = text.replace(parameter, await PARAMETER_FACTORIES[name](fixture));
  }
  return text;
}

export async function createFixture(server) {
  const [owner, editor, removedMember, nonMember] = await Promise.all(
    Array.from({ length: 4 }, () => server.createUser()),
  );
  const space = await createSharedSpace(owner, editor, removedMember);
  await removeMember(owner, space, removedMember);
  const item = await owner.saveItem({
    title: 'Soup recipe',
    spaceId: space.id,
  });
  return { owner, editor, removedMember, nonMember, space, item };
}
