import { expect, it } from 'vitest';
import { createScreenshot, drawText } from '../fixtures/images';
import { runSearch, searchTitles } from '../support/runSearch';
import { useTestServer } from '../support/useTestServer';

const server = useTestServer({ hasRealModels: true });

const OTHER_NOTES = {
  'Banana bread recipe':
    'Mash three bananas, stir in flour, sugar and butter, and bake for an hour.',
  'Tomato soup recipe':
    'Roast the tomatoes with garlic, blend with stock and finish with basil.',
  'Chicken curry':
    'Brown the chicken, add onion, ginger and coconut milk, and simmer.',
  'Mango salsa':
    'Dice mango and red onion, then add lime juice, chili and cilantro.',
  'Greek salad': 'Cucumber, olives, feta and oregano with plenty of olive oil.',
  'Pancake recipe': 'Whisk eggs, milk and flour, and fry in a hot pan.',
  'Lisbon weekend': 'Ride tram 28 and watch the sunset from the castle.',
};

it('acceptance check 4: Screenshot text is searchable', async () => {
  const user = await server.createUser();
  const image = await createScreenshot([
    drawText('Training plan'),
    drawText('Thursday: tempo run', { y: 600 }),
  ]);
  const item = await user.saveProcessedItem({
    kind: 'screenshot',
    file: new File([image], 'IMG_0042.png', { type: 'image/png' }),
  });

  const { results } = await runSearch(user, { q: 'tempo' });

  expect(results).toMatchObject([
    {
      item: { id: item.id },
      matchType: 'strong',
      snippet: { field: 'ocrText' },
    },
  ]);
});

it('acceptance check 5: Meaning-based search', async () => {
  const user = await server.createUser();
  await user.saveProcessedItem({
    title: 'Party dip',
    body: 'Guacamole with lime, onion, cilantro and salt. Serve with tortilla chips.',
  });
  for (const [title, body] of Object.entries(OTHER_NOTES))
    await user.saveProcessedItem({ title, body });

  const titles = await searchTitles(user, 'that avocado recipe');

  expect(titles.slice(0, 3)).toContain('Party dip');
});

it('acceptance check 6: Date-range search', async () => {
  server.clock.setTime('2026-03-18T12:00:00-04:00');
  const user = await server.createUser({ timezone: 'America/New_York' });
  await user.saveItem({
    title: 'Two weeks ago',
    savedAt: '2026-03-08T23:59:59-04:00',
  });
  await user.saveItem({
    title: 'Monday',
    savedAt: '2026-03-09T00:00:00-04:00',
  });
  await user.saveItem({
    title: 'Sunday',
    savedAt: '2026-03-15T23:59:59-04:00',
  });
  await user.saveItem({
    title: 'This week',
    savedAt: '2026-03-16T00:00:00-04:00',
  });

  const { results, dateRange } = await runSearch(user, { q: 'last week' });

  expect(results.map(result => result.item.title)).toEqual([
    'Sunday',
    'Monday',
  ]);
  expect(dateRange.datePhrase).toBe('last week');
});
