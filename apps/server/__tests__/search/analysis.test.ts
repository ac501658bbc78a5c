import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitIntoChunks } from '../../src/search/analysis/splitIntoChunks';
import { tokenizeText } from '../../src/search/analysis/tokenizeText';
import { selectEmbeddedChunks } from '../../src/search/indexing/selectEmbeddedChunks';

describe('tokenizeText', () => {
  it('gives terms of only letters, digits and marks, which need no escaping in a tsquery', () => {
    const characters = Array.from({ length: 0x2_0000 }, (_, codePoint) =>
      String.fromCodePoint(codePoint),
    );

    const terms = tokenizeText(characters.join(' ')).map(token => token.term);

    expect(terms.filter(term => !/^[\p{L}\p{N}\p{M}]+$/u.test(term))).toEqual(
      [],
    );
  });

  it('splits a very long word into terms that PostgreSQL accepts', () => {
    const tokens = tokenizeText('ﷺ'.repeat(1000));

    expect(
      Math.max(...tokens.map(token => Buffer.byteLength(token.term))),
    ).toBeLessThan(2046);
  });
});

describe('splitIntoChunks', () => {
  it('keeps any five adjacent words together in some chunk', () => {
    const wordLists = fc
      .array(fc.constantFrom('', '', '', '', ',', '.'), {
        minLength: 300,
        maxLength: 600,
      })
      .map(suffixes =>
        suffixes.map((suffix, index) => `word${index}${suffix}`),
      );

    fc.assert(
      fc.property(wordLists, words => {
        const chunks = splitIntoChunks(words.join(' '));
        const phrases = words.map((_, index) =>
          words.slice(index, index + 5).join(' '),
        );

        expect(
          phrases.filter(
            phrase => !chunks.some(chunk => chunk.includes(phrase)),
          ),
        ).toEqual([]);
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  it('cuts text without spaces between whole characters', () => {
    const chunks = splitIntoChunks(`a${'𠮷'.repeat(2000)}`);

    expect(chunks.length).toBeGreaterThan(1);
    expect(chunks.every(chunk => chunk.isWellFormed())).toBe(true);
  });
});

describe('selectEmbeddedChunks', () => {
  it('selects eight chunks of a long text, from its opening to its end', () => {
    const body = `Opening. ${'Nothing happened today. '.repeat(5000)}Ending.`;

    const chunks = selectEmbeddedChunks({ title: 'Diary', body });

    expect(chunks).toHaveLength(8);
    expect(chunks[0].text).toMatch(/^Diary\. Opening\./);
    expect(chunks[7].text).toMatch(/Ending\.$/);
  });
});
