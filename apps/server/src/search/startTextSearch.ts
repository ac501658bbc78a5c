import type { SearchNotice } from '@tuckaway/contract';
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
import { scoreItems, type ItemScores } from './ranking/scoreItems';
import {
  scoreKeywords,
  type CollectionStatistics,
} from './ranking/scoreKeywords';
import {
  findSemanticMatches,
  type SemanticMatch,
} from './ranking/semanticMatches';
import type { SearchScope } from './searchScope';

interface TextSearchOptions {
  text: string;
  scope: SearchScope;
  firstPageStatistics?: CollectionStatistics;
}

export interface TextMatches extends ItemScores {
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
  return isEnglishWord(word) || isEnglishCompound(word);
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
  return [keyword, ...alternatives].map(({ terms }) => terms);
}

/**
 * Starts the keyword lookup and the embedding of `text`, which no filter affects.
 * Call the returned function at once: it also reports their failures.
 */
export function startTextSearch(
  dependencies: QueryEmbeddingDependencies,
  { text, scope, firstPageStatistics }: TextSearchOptions,
): (filters: SearchFilters) => Promise<TextMatches> {
  const keywords = extractKeywords(text);
  const englishKeywords = keywords.filter(keyword => keyword.isEnglish);
  // Only these can be replaced, so the embedding waits for no other lookup.
  const nonEnglishLookup = matchKeywords(
    scope,
    keywords.filter(keyword => !keyword.isEnglish),
  );
  const keywordLookup = Promise.all([
    nonEnglishLookup,
    matchKeywords(scope, englishKeywords),
  ]).then(matchLists => {
    const matches = matchLists
      .flat()
      .sort((a, b) => a.keyword.start - b.keyword.start);
    return isGibberish(matches) ? [] : matches;
  });
  const keywordScoring = keywordLookup.then(matches =>
    scoreKeywords(matches, firstPageStatistics),
  );
  const queryEmbedding = embedCorrectedText();

  async function embedCorrectedText(): Promise<QueryEmbedding> {
    const matches = await nonEnglishLookup;
    return englishKeywords.length > 0 || matches.some(isEmbeddable)
      ? tryEmbedQuery(dependencies, applyReplacements(text, matches))
      : { notices: [] };
  }

  async function scanEmbeddings(
    filters: SearchFilters,
  ): Promise<SemanticMatch[]> {
    const { vector } = await queryEmbedding;
    if (!vector) return [];
    return findSemanticMatches(scope.database, {
      filters,
      modelId: dependencies.embedder.modelId,
      vector,
      minCosine: MIN_QUERY_COSINE,
    });
  }

  return async filters => {
    const [matches, keywordScores, { notices }, semanticMatches] =
      await Promise.all([
        keywordLookup,
        keywordScoring,
        queryEmbedding,
        scanEmbeddings(filters),
      ]);
    return {
      // Gibberish has no keyword matches, and no meaning either.
      ...scoreItems(keywordScores, matches.length > 0 ? semanticMatches : []),
      phrases: matches.flatMap(listMatchedPhrases),
      statistics: keywordScores.statistics,
      notices: [...listCorrectionNotices(text, matches), ...notices],
    };
  };
}
