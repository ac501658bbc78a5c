import { expect, it } from 'vitest';
import { deriveTitle } from '../src';

it.each([
  [{ kind: 'note', body: '\n## **Shopping** list\n- milk' }, 'Shopping list'],
  [{ kind: 'note', body: '---\n| Day | Km |' }, 'Day · Km'],
  [
    {
      kind: 'link',
      url: 'https://maker.example/p/1',
      body: 'Hip stretch routine',
    },
    'Hip stretch routine',
  ],
  [
    { kind: 'link', url: 'https://maker.example/desk-organiser' },
    'Desk organiser',
  ],
  [
    {
      kind: 'link',
      url: 'https://blog.example/10-caf%C3%A9-ideas-8f3a91c2.html/1234',
    },
    '10 café ideas',
  ],
  [{ kind: 'link', url: 'https://www.shop.example/p/%E0%A4' }, 'shop.example'],
  [{ kind: 'document', fileName: 'Lease.pdf' }, 'Lease.pdf'],
  [{ kind: 'image', fileName: 'IMG_0001.HEIC' }, 'Photo'],
])('titles %j as %j', (sources, expectedTitle) => {
  expect(deriveTitle(sources)).toBe(expectedTitle);
});

it('shortens a long first line without splitting an emoji', () => {
  expect(deriveTitle({ kind: 'note', body: '🥑'.repeat(200) })).toBe(
    `${'🥑'.repeat(49)}…`,
  );
});
