import { tokenizeText } from '../analysis/tokenizeText';
import type { Keyword } from './extractKeywords';
import { findAlternatives, type Alternative } from './findAlternatives';
import {
  listCategoryItemIds,
  listCategoryNames,
  listPostings,
  type PostingList,
  type SearchScope,
} from './queries';

/** Items that match a keyword in the same way. */
export interface HitGroup {
  itemIds: string[];
  /** `null` when the items imply the keyword without containing it. */
  chunkIndex: number | null;
  /** 1 for the word that the user meant; less for a word that merely may be. */
  confidence: number;
}

export interface KeywordMatch {
  keyword: Keyword;
  alternatives: Alternative[];
  /** What was searched in place of an unknown word. */
  replacement?: Alternative;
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

function countLiteralPostings(postingLists: PostingList[]): number {
  return postingLists
    .filter(list => list.chunkIndex !== null)
    .reduce((count, list) => count + list.itemIds.length, 0);
}

async function matchKeywordInIndex(
  scope: SearchScope,
  keyword: Keyword,
): Promise<KeywordMatch> {
  const candidates = await findAlternatives(scope, keyword);
  const postingLists = await listPostings(scope, [
    keyword.terms,
    ...candidates.map(candidate => [candidate.term]),
  ]);
  const getPostings = (phraseIndex: number) =>
    postingLists.filter(list => list.phraseIndex === phraseIndex);

  const exactPostings = getPostings(0);
  const hasExactHits = exactPostings.length > 0;
  const isKnownWord = keyword.isEnglish || hasExactHits;
  // A word can outlive its items in the vocabulary, and then has no postings.
  const alternatives = candidates
    .map((candidate, index) => ({
      ...candidate,
      postings: getPostings(index + 1),
    }))
    .filter(({ postings }) => postings.length > 0)
    .sort(
      (a, b) =>
        countLiteralPostings(b.postings) - countLiteralPostings(a.postings),
    );

  return {
    keyword,
    alternatives,
    replacement: isKnownWord ? undefined : alternatives[0],
    hasExactHits,
    hitGroups: [
      ...createHitGroups(exactPostings, 1),
      ...createHitGroups(
        alternatives.flatMap(({ postings }) => postings),
        isKnownWord ? KNOWN_WORD_ALTERNATIVE_CONFIDENCE : 1,
      ),
    ],
  };
}

/** For each keyword, the items in the categories that it names: "recipes" matches all of Recipes. */
async function matchCategoryNames(
  scope: SearchScope,
  keywords: Keyword[],
): Promise<HitGroup[][]> {
  const categories = (await listCategoryNames(scope)).map(({ id, name }) => ({
    id,
    terms: tokenizeText(name).map(token => token.term),
  }));
  return Promise.all(
    keywords.map(async keyword => {
      const categoryIds = categories
        .filter(({ terms }) =>
          keyword.terms.every(term => terms.includes(term)),
        )
        .map(category => category.id);
      const itemIds =
        categoryIds.length > 0
          ? await listCategoryItemIds(scope, categoryIds)
          : [];
      return itemIds.length > 0
        ? [{ itemIds, chunkIndex: null, confidence: CATEGORY_CONFIDENCE }]
        : [];
    }),
  );
}

/** Returns one match per keyword. */
export async function matchKeywords(
  scope: SearchScope,
  keywords: Keyword[],
): Promise<KeywordMatch[]> {
  const [indexMatches, categoryHitGroups] = await Promise.all([
    Promise.all(keywords.map(keyword => matchKeywordInIndex(scope, keyword))),
    matchCategoryNames(scope, keywords),
  ]);
  return indexMatches.map((match, index) => ({
    ...match,
    hitGroups: [...match.hitGroups, ...(categoryHitGroups[index] ?? [])],
  }));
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
