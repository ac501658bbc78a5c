import { screen } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import { createSharedSpace } from '../../../../test/support/sharing';
import { createUser, renderApp } from '../support';

export async function createSpaceWithEditor() {
  const owner = await createUser();
  const editor = await createUser();
  return { owner, editor, space: await createSharedSpace(owner, editor) };
}

export async function openSpace(user, space) {
  const app = await renderApp({
    user,
    initialUrl: buildAppLink('space', space.id),
  });
  await screen.findByRole('heading', { name: space.name });
  return app;
}

export async function listSharedSpaces(user) {
  const { data } = await user.api.get('/v1/spaces');
  return data.spaces.filter(space => !space.isPersonal);
}
