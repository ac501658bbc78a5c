import type { SearchScope } from '../searchScope';
import type { Keyword } from './extractKeywords';
import { findSpellings, type Spelling } from './findSpellings';
import { listCategoryItemIds, listPostings, type PostingList } from './queries';

interface SpellingMatch extends Spelling {
  postingLists: PostingList[];
}

/** Items that match a keyword in the same way. */
interface HitGroup {
  itemIds: string[];
  /** `null` when the items imply the keyword without containing it. */
  chunkIndex: number | null;
  /** 1 for the word that the user meant; less for a word that merely may be. */
  confidence: number;
}

export interface KeywordMatch {
  keyword: Keyword;
  alternatives: Spelling[];
  /** What was searched in place of an unknown word. */
  replacement?: Spelling;
  /** Whether an item contains or implies the keyword itself, and not only an alternative. */
  hasExactHits: boolean;
  hitGroups: HitGroup[];
}

/** "cardam" surely stands for "cardamom"; "car" is a word itself, so it only may. */
const KNOWN_WORD_ALTERNATIVE_CONFIDENCE = 0.5;
const CATEGORY_CONFIDENCE = 0.6;

function createHitGroups(
  postingLists: PostingList[],
  confidence: number,
): HitGroup[] {
  return postingLists.map(({ itemIds, chunkIndex, weight }) => ({
    itemIds,
    chunkIndex,
    confidence: confidence * weight,
  }));
}

function countLiteralPostings({ postingLists }: SpellingMatch): number {
  return postingLists
    .filter(list => list.chunkIndex !== null)
    .reduce((count, list) => count + list.itemIds.length, 0);
}

/** Returns the spellings of `keywords` that an item contains or implies. */
async function matchSpellings(
  scope: SearchScope,
  keywords: Keyword[],
): Promise<SpellingMatch[]> {
  const spellings = await findSpellings(scope, keywords);
  const postings = await listPostings(
    scope,
    spellings.map(spelling => spelling.terms),
  );
  return spellings
    .map((spelling, index) => ({
      ...spelling,
      postingLists: postings[index] ?? [],
    }))
    .filter(({ postingLists }) => postingLists.length > 0);
}

/** The items in the categories that `keyword` names: "recipes" matches all of Recipes. */
async function matchCategoryNames(
  scope: SearchScope,
  keyword: Keyword,
): Promise<HitGroup[]> {
  const categoryIds = scope.categories
    .filter(({ terms }) => keyword.terms.every(term => terms.includes(term)))
    .map(category => category.id);
  if (categoryIds.length === 0) return [];

  const itemIds = await listCategoryItemIds(scope, categoryIds);
  if (itemIds.length === 0) return [];
  return [{ itemIds, chunkIndex: null, confidence: CATEGORY_CONFIDENCE }];
}

function createKeywordMatch(
  keyword: Keyword,
  spellings: SpellingMatch[],
  categoryHitGroups: HitGroup[],
): KeywordMatch {
  const exactSpelling = spellings.find(({ kind }) => kind === 'exact');
  const alternatives = spellings
    .filter(({ kind }) => kind !== 'exact')
    .sort((a, b) => countLiteralPostings(b) - countLiteralPostings(a));
  const isKnownWord = keyword.isEnglish || exactSpelling !== undefined;

  return {
    keyword,
    alternatives,
    replacement: isKnownWord ? undefined : alternatives[0],
    hasExactHits: exactSpelling !== undefined || categoryHitGroups.length > 0,
    hitGroups: [
      ...createHitGroups(exactSpelling?.postingLists ?? [], 1),
      ...createHitGroups(
        alternatives.flatMap(alternative => alternative.postingLists),
        isKnownWord ? KNOWN_WORD_ALTERNATIVE_CONFIDENCE : 1,
      ),
      ...categoryHitGroups,
    ],
  };
}

/** Returns one match per keyword. */
export async function matchKeywords(
  scope: SearchScope,
  keywords: Keyword[],
): Promise<KeywordMatch[]> {
  if (keywords.length === 0) return [];
  const spellings = await matchSpellings(scope, keywords);
  return Promise.all(
    keywords.map(async keyword =>
      createKeywordMatch(
        keyword,
        spellings.filter(spelling => spelling.keyword === keyword),
        await matchCategoryNames(scope, keyword),
      ),
    ),
  );
}

/** Returns `text` with each unknown word completed or corrected. */
export function applyReplacements(
  text: string,
  matches: KeywordMatch[],
): string {
  return matches.reduceRight(
    (result, { keyword, replacement }) =>
      replacement
        ? result.slice(0, keyword.start) +
          replacement.word +
          result.slice(keyword.end)
        : result,
    text,
  );
}
