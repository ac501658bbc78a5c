import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createItemRequestSchema,
  getFileItemKind,
  splitShareIntoSaves,
} from '../src';

const id = '7b0c6f0e-2f55-4c0a-9d4e-0123ffffffff';
const TWO_LINKS = 'https://a.example/1 https://a.example/2';

describe('splitShareIntoSaves', () => {
  it('titles a shared link with its subject', () => {
    const saves = splitShareIntoSaves({
      id,
      text: 'https://news.example/pain',
      subject: 'Le pain maison',
    });

    expect(saves).toEqual([
      {
        id,
        kind: 'link',
        url: 'https://news.example/pain',
        title: 'Le pain maison',
        savedVia: 'share',
      },
    ]);
  });

  it('keeps the text as the caption of a shared file', () => {
    const file = { name: 'IMG_1.jpg', mimeType: 'image/jpeg' };

    const saves = splitShareIntoSaves({ id, text: TWO_LINKS, file });

    expect(saves).toEqual([
      { id, kind: 'image', body: TWO_LINKS, savedVia: 'share' },
    ]);
  });

  it.each([
    [
      'repeats the text',
      { text: 'https://a.example/1', subject: 'https://a.example/1' },
    ],
    [
      'repeats the file name',
      { subject: 'a.png', file: { name: 'a.png', mimeType: 'image/png' } },
    ],
    ['comes with several links', { text: TWO_LINKS, subject: 'Reading list' }],
  ])('ignores a subject that %s', (_description, share) => {
    const [save] = splitShareIntoSaves({ id, ...share });

    expect(save.title).toBeUndefined();
  });

  it('derives consecutive ids that wrap around', () => {
    const saves = splitShareIntoSaves({ id, text: TWO_LINKS });

    expect(saves.map(save => save.id)).toEqual([
      id,
      '7b0c6f0e-2f55-4c0a-9d4e-012300000000',
    ]);
  });

  it('returns valid requests for any id and subject', () => {
    const subjects = fc.string({ unit: 'binary', maxLength: 700, size: 'max' });
    const texts = fc.constantFrom('A note', TWO_LINKS);

    fc.assert(
      fc.property(
        fc.record({ id: fc.uuid(), subject: subjects, text: texts }),
        share => {
          for (const save of splitShareIntoSaves(share)) {
            expect(
              createItemRequestSchema.safeParse(save).error,
            ).toBeUndefined();
          }
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getFileItemKind', () => {
  it.each([
    ['IMG_0001.HEIC', 'image/heic', 'image'],
    ['Screenshot_20270108.png', 'image/png', 'screenshot'],
    ['Screenshot guide.pdf', 'application/pdf', 'document'],
    ['logo.svg', 'image/svg+xml', 'document'],
    ['notes.txt', 'text/plain', 'document'],
  ])('treats %s of type %s as kind %s', (name, mimeType, expectedKind) => {
    expect(getFileItemKind({ name, mimeType })).toBe(expectedKind);
  });
});
