import { once } from 'node:events';
import { createServer } from 'node:http';
import { screen } from '@testing-library/react-native';
import {
  saveShare,
  waitForItems,
  waitForReturnToSender,
} from '../capture/support';
import { createUser, renderApp } from '../support';

const RECIPE_PAGE = `<title>Five-minute guacamole recipe</title>
  <article><p>Mash two avocados with lime juice, red onion and a teaspoon of salt.
  Stir in chopped coriander and serve the dip with tortilla chips.</p></article>`;

const site = createServer();
beforeAll(() => once(site.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => site.close().closeAllConnections());

test('acceptance check 2: Share-sheet save', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  const pageRequest = once(site, 'request');

  await saveShare(app, { text: `http://127.0.0.1:${site.address().port}/7` });

  expect(await screen.findByText('Sorting…')).toBeOnTheScreen();
  expect(screen.getByText('Recent')).toBeOnTheScreen();
  const [, response] = await pageRequest;
  response.writeHead(200, { 'Content-Type': 'text/html' }).end(RECIPE_PAGE);
  await waitForReturnToSender(app);
  expect(await screen.findByText(/^Recipes ·/)).toBeOnTheScreen();
  expect(screen.getByText('Five-minute guacamole recipe')).toBeOnTheScreen();
  const [item] = await waitForItems(user, 1);
  expect(item).toMatchObject({ status: 'ready', savedVia: 'share' });
  expect(item.tags).not.toEqual([]);
});
