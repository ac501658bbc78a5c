import type { SearchNotice } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import { isEnglishCompound, isEnglishWord } from './analysis/englishWords';
import type { SearchFilters } from './filters';
import { extractKeywords } from './keywords/extractKeywords';
import { isGibberish } from './keywords/isGibberish';
import {
  applyReplacements,
  matchKeywords,
  type KeywordMatch,
} from './keywords/matchKeywords';
import {
  tryEmbedQuery,
  type QueryEmbedding,
  type QueryEmbeddingDependencies,
} from './queryEmbedding';
import {
  createScorer,
  type CollectionStatistics,
} from './ranking/createScorer';
import {
  findSemanticMatches,
  type SemanticMatches,
} from './ranking/semanticMatches';

export interface TextSearchDependencies extends QueryEmbeddingDependencies {
  database: Queryable;
}

interface TextSearchOptions {
  text: string;
  /** All of the caller's Spaces, so that a score does not depend on the filters. */
  spaceIds: string[];
  firstPageStatistics?: CollectionStatistics;
}

export interface TextMatches {
  /** Returns 0 for an item that is not a match. */
  getScore: (itemId: string) => number;
  getSnippetChunkIndex: (itemId: string) => number;
  /** The sequences of terms that snippets highlight. */
  phrases: string[][];
  statistics: CollectionStatistics;
  notices: SearchNotice[];
}

/** A lower cosine with a query is common between unrelated texts. */
const MIN_QUERY_COSINE = 0.17;

/** The encoder reads only English; codes, other scripts and gibberish would match at random. */
function isEmbeddable({ keyword, replacement }: KeywordMatch): boolean {
  const { word } = replacement ?? keyword;
  return keyword.isEnglish || isEnglishWord(word) || isEnglishCompound(word);
}

function listCorrectionNotices(
  text: string,
  matches: KeywordMatch[],
): SearchNotice[] {
  if (!matches.some(match => match.replacement?.kind === 'correction'))
    return [];
  const message = `Showing results for “${applyReplacements(text, matches).trim()}”.`;
  return [{ code: 'query_corrected', message }];
}

function listMatchedPhrases({
  keyword,
  alternatives,
}: KeywordMatch): string[][] {
  return [
    keyword.terms,
    ...alternatives.map(alternative => [alternative.term]),
  ];
}

/**
 * Starts the keyword lookup and the embedding of `text`, which no filter affects.
 * Call the returned function at once: it also reports their failures.
 */
export function startTextSearch(
  dependencies: TextSearchDependencies,
  { text, spaceIds, firstPageStatistics }: TextSearchOptions,
): (filters: SearchFilters) => Promise<TextMatches> {
  const { database, embedder } = dependencies;
  const keywords = extractKeywords(text);
  const keywordLookup = matchKeywords({ database, spaceIds }, keywords).then(
    matches => (isGibberish(matches) ? [] : matches),
  );
  const scorerCreation = keywordLookup.then(matches =>
    createScorer(matches, firstPageStatistics),
  );
  const queryEmbedding = embedCorrectedText();

  async function embedCorrectedText(): Promise<QueryEmbedding> {
    // English words are never replaced, so their embedding need not wait for the lookup.
    if (keywords.length > 0 && keywords.every(keyword => keyword.isEnglish))
      return tryEmbedQuery(dependencies, text);
    const matches = await keywordLookup;
    return matches.some(isEmbeddable)
      ? tryEmbedQuery(dependencies, applyReplacements(text, matches))
      : { notices: [] };
  }

  async function scanEmbeddings(
    filters: SearchFilters,
  ): Promise<SemanticMatches> {
    const { vector } = await queryEmbedding;
    if (!vector) return new Map();
    const { modelId } = embedder;
    return findSemanticMatches(database, {
      filters,
      modelId,
      vector,
      minCosine: MIN_QUERY_COSINE,
    });
  }

  return async filters => {
    const [matches, scorer, { notices }, semanticMatches] = await Promise.all([
      keywordLookup,
      scorerCreation,
      queryEmbedding,
      scanEmbeddings(filters),
    ]);
    return {
      getScore: itemId =>
        matches.length > 0 ? scorer.scoreItem(itemId, semanticMatches) : 0,
      getSnippetChunkIndex: itemId =>
        scorer.findSnippetChunkIndex(itemId, semanticMatches),
      phrases: matches.flatMap(listMatchedPhrases),
      statistics: scorer.statistics,
      notices: [...listCorrectionNotices(text, matches), ...notices],
    };
  };
}
