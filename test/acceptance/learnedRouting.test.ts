import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSortingClient } from '../support/createSortingClient';
import { useTestServer } from '../support/useTestServer';
import { useTestSites } from '../support/useTestSites';

const sites = useTestSites();
const server = useTestServer({
  hasRealModels: true,
  pageFetcher: sites.pageFetcher,
});

function saveVideo(user, title) {
  const url = `https://www.youtube.com/watch?v=${randomUUID().slice(0, 11)}`;
  sites.serve(url, { body: '<title>YouTube</title>' });
  sites.serve(
    `https://www.youtube.com/oembed?format=json&url=${encodeURIComponent(url)}`,
    {
      contentType: 'application/json',
      body: JSON.stringify({ title }),
    },
  );
  return user.saveProcessedItem({ url, savedVia: 'share' });
}

test('acceptance check 7: Learned routing', async () => {
  const user = await server.createUser();
  const sorting = createSortingClient(user);
  for (const title of [
    '20 min HIIT at home, no jumping',
    'Leg day with dumbbells',
  ]) {
    const video = await saveVideo(user, title);
    // The classifier already recognizes a workout, so the video must first be put in Videos.
    await sorting.moveItem(video, 'Videos');
    await sorting.moveItem(video, 'Fitness');
  }

  const thirdWorkout = await saveVideo(
    user,
    'Six pack abs in ten minutes a day',
  );
  const unrelatedVideo = await saveVideo(
    user,
    'You will not believe what happened next',
  );

  expect(thirdWorkout).toMatchObject({
    status: 'ready',
    categoryName: 'Fitness',
    categorizedBy: 'rule',
  });
  expect(unrelatedVideo).toMatchObject({
    categoryName: 'Videos',
    categorizedBy: 'classifier',
  });
});
