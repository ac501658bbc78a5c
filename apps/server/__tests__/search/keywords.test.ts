import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { describe, expect, it } from 'vitest';
import { runSearch, searchTitles } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { createUserWithItems, updateItem } from './searchFixtures';

// Without a worker, no item has an embedding or related terms.
const server = useTestServer({ environment: { ROLE: 'api' } });

describe('a keyword', () => {
  it.each([
    ['case', 'Lisbon TRAMS', 'lisbon trams'],
    ['Latin accents', 'Crème brûlée', 'creme brulee'],
    ['accents in the query', 'Jalapeno poppers', 'jalapeño'],
    ['decomposed accents', 'Pho\u031B\u0309 bo\u0300', 'phở'],
    ['Greek accents and the final sigma', 'Ελληνικός καφές', 'ΚΑΦΕΣ'],
    ['Cyrillic case and accents', 'Новогодняя Ёлка', 'елка'],
    ['Arabic vowel signs', 'قَهْوَة', 'قهوة'],
    ['letters with a stroke', 'Łódź smørrebrød', 'lodz smorrebrod'],
    ['the sharp s', 'Hauptstraße', 'HAUPTSTRASSE'],
    ['the Turkish i', 'İzmir Kadıköy', 'izmir kadikoy'],
    ['character width', 'ｶﾞｲﾄﾞ', 'ガイド'],
    ['English inflection', 'Running shoes', 'runs shoe'],
    ['a possessive', 'Grandma’s pie', 'grandma'],
    ['a hyphen', 'Wi-Fi password', 'wifi'],
    ['missing spaces in a file name', 'TaxReturn2024', 'return'],
  ])('ignores %s', async (_difference, title, query) => {
    const user = await createUserWithItems(server, [title, 'Unrelated']);

    // Quotation marks rule out a match through completion or correction.
    expect(await searchTitles(user, `"${query}"`)).toEqual([title]);
  });

  it('matches at the end of a note of the greatest length', async () => {
    const body = ' quokka'.padStart(MAX_TEXT_LENGTH, 'The meeting ran long. ');
    const user = await createUserWithItems(server, [
      { title: 'Minutes', body },
    ]);

    expect(await searchTitles(user, 'quokka')).toEqual(['Minutes']);
  });

  it('matches when 24 of them are in every chunk of a note of the greatest length', async () => {
    const query = Array.from({ length: 24 }, (_, index) => `k${index} `).join(
      '',
    );
    const user = await createUserWithItems(server, [
      { title: 'Codes', body: query.padEnd(MAX_TEXT_LENGTH, query) },
    ]);

    expect(await searchTitles(user, query)).toEqual(['Codes']);
  });

  it('that is a stop word matches only when the query has no other word', async () => {
    const user = await createUserWithItems(server, ['The Who', 'Lamp']);

    expect(await searchTitles(user, 'the lamp')).toEqual(['Lamp']);
    expect(await searchTitles(user, 'the who')).toEqual(['The Who']);
  });

  it('no longer matches text that an edit removed', async () => {
    const body = 'Buy a lantern. '.repeat(200);
    const user = await createUserWithItems(server, [{ title: 'List', body }]);

    await updateItem(user, user.items[0].id, { body: 'Buy a kettle.' });

    expect(await searchTitles(user, 'lantern')).toEqual([]);
    expect(await searchTitles(user, 'kettle')).toEqual(['List']);
  });
});

describe('text without spaces', () => {
  it('input case 21: matches a Chinese word, and not its single characters', async () => {
    const user = await createUserWithItems(server, [
      '我的跑步计划',
      '跑车图片',
    ]);

    expect(await searchTitles(user, '跑步')).toEqual(['我的跑步计划']);
  });

  it.each([
    ['one Chinese character', '我的猫很可爱', '猫'],
    ['Chinese words in another order', '我的跑步计划', '计划跑步'],
    ['a Japanese word', '東京のおいしいラーメン屋', 'ラーメン'],
    ['a Korean word before its particle', '서울에서 먹은 김치', '서울'],
    ['a Thai word', 'สูตรต้มยำกุ้งอร่อย', 'กุ้ง'],
  ])('matches %s', async (_description, title, query) => {
    const user = await createUserWithItems(server, [title, '家常豆腐とメンマ']);

    expect(await searchTitles(user, query)).toEqual([title]);
  });
});

describe('a word beginning', () => {
  it.each(['sour guide', 'bakehouse starter'])(
    'input case 22: "%s" ranks the link first',
    async query => {
      const user = await createUserWithItems(server, [
        {
          title: 'Sourdough starter guide',
          url: 'https://bakehouse.example/p/7',
        },
        'Starter motor guide',
      ]);

      const [firstTitle] = await searchTitles(user, query);

      expect(firstTitle).toBe('Sourdough starter guide');
    },
  );

  it('matches at every keystroke from the second', async () => {
    const user = await createUserWithItems(server, ['Running']);

    for (const query of ['ru', 'run', 'runn', 'runni', 'runnin']) {
      expect(await searchTitles(user, query), query).toEqual(['Running']);
    }
  });

  it('ranks below the whole word', async () => {
    const user = await createUserWithItems(server, ['Car', 'Cardamom']);

    expect(await searchTitles(user, 'car')).toEqual(['Car', 'Cardamom']);
  });

  it('is a whole word once a space follows it', async () => {
    const user = await createUserWithItems(server, ['Car', 'Cardamom']);

    expect(await searchTitles(user, 'car ')).toEqual(['Car']);
  });
});

describe('a typo', () => {
  it.each([
    ['a missing letter', 'resturant'],
    ['an extra letter', 'restaurrant'],
    ['swapped letters', 'restuarant'],
    ['a wrong first letter', 'testaurant'],
    ['two errors in a long word', 'restaraunt'],
  ])('with %s is corrected', async (_description, query) => {
    const user = await createUserWithItems(server, [
      'Restaurant',
      'Restoration',
    ]);

    expect(await searchTitles(user, query)).toEqual(['Restaurant']);
  });

  it('gives a notice with the corrected query', async () => {
    const user = await createUserWithItems(server, ['Ferry timetable']);

    const { notices } = await runSearch(user, { q: 'the frery timetabel' });

    expect(notices).toEqual([
      {
        code: 'query_corrected',
        message: 'Showing results for “the ferry timetable”.',
      },
    ]);
  });

  it.each([
    ['an English word', 'Horse', 'house'],
    ['a code', 'Booking 83412', '83413'],
  ])('is not assumed in %s', async (_description, title, query) => {
    const user = await createUserWithItems(server, [title]);

    expect(await searchTitles(user, query)).toEqual([]);
  });
});

describe('a quoted phrase', () => {
  const titles = ['Red wine sauce', 'Wine, red or white', 'Tomato sauce'];

  it.each(['"red wine"', '“red wine”'])(
    '%s matches only adjacent words in order',
    async query => {
      const user = await createUserWithItems(server, titles);

      expect(await searchTitles(user, query)).toEqual(['Red wine sauce']);
    },
  );

  it('is required beside other words', async () => {
    const user = await createUserWithItems(server, titles);

    expect(await searchTitles(user, 'sauce "red wine"')).toEqual([
      'Red wine sauce',
    ]);
  });

  it('is plain words until it is closed', async () => {
    const user = await createUserWithItems(server, titles);

    expect(await searchTitles(user, '"red wine')).toHaveLength(2);
  });
});

describe('keyword ranking', () => {
  it('puts a title match before a text match', async () => {
    const user = await createUserWithItems(server, [
      'Kayak',
      { title: 'Trip', body: 'Rent a kayak' },
    ]);

    expect(await searchTitles(user, 'kayak')).toEqual(['Kayak', 'Trip']);
  });

  it('puts the rarer of two words first', async () => {
    const user = await createUserWithItems(server, [
      'Saffron',
      'Rice 1',
      'Rice 2',
      'Rice 3',
    ]);

    const [firstTitle] = await searchTitles(user, 'saffron rice');

    expect(firstTitle).toBe('Saffron');
  });

  it('puts words in one chunk before words that are pages apart', async () => {
    const filler = 'Nothing happened today. '.repeat(200);
    const user = await createUserWithItems(server, [
      { title: 'Together', body: `${filler} A copper kettle.` },
      { title: 'Apart', body: `Copper. ${filler} A kettle.` },
    ]);

    expect(await searchTitles(user, 'copper kettle')).toEqual([
      'Together',
      'Apart',
    ]);
  });

  it('calls every item with all words strong, and one with some of them related', async () => {
    const fullMatches = Array.from({ length: 15 }, () => ({
      title: 'Note',
      body: 'A copper kettle',
    }));
    const user = await createUserWithItems(server, [...fullMatches, 'Kettle']);

    const { results } = await runSearch(user, { q: 'copper kettle' });

    expect(results.map(result => result.matchType)).toEqual([
      ...Array(15).fill('strong'),
      'related',
    ]);
  });
});
