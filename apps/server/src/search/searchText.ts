import type { SearchNotice } from '@tuckaway/contract';
import type { Queryable } from '../db/database';
import type { Logger } from '../logging/logger';
import type { Embedder } from '../nlp/embedder';
import { hasEnglishRoot } from './analysis/englishWords';
import type { SearchFilters } from './filters';
import { extractKeywords, type Keyword } from './keywords/extractKeywords';
import {
  applyReplacements,
  matchKeywords,
  type KeywordMatch,
} from './keywords/matchKeywords';
import {
  scoreItems,
  type CollectionStatistics,
  type ScoredItems,
} from './ranking/scoreItems';
import {
  findSemanticMatches,
  type SemanticMatches,
} from './ranking/semanticMatches';

export interface TextSearchDependencies {
  database: Queryable;
  embedder: Embedder;
  logger: Logger;
}

export interface TextSearch {
  text: string;
  /** All of the caller's Spaces, so that a score does not depend on the filters. */
  spaceIds: string[];
  filters: SearchFilters;
  firstPageStatistics?: CollectionStatistics;
}

export interface TextMatches extends ScoredItems {
  /** The sequences of terms that snippets highlight. */
  phrases: string[][];
  notices: SearchNotice[];
}

/** About nine in ten unrelated items have a lower cosine with a query. */
const MIN_QUERY_COSINE = 0.17;

/** The encoder reads only English; codes, other scripts and gibberish would match at random. */
function isEmbeddable(keywords: Keyword[]): boolean {
  return keywords.some(
    keyword => keyword.isEnglish || hasEnglishRoot(keyword.word),
  );
}

/** Returns nothing if the embedder fails. */
async function searchMeaning(
  { database, embedder, logger }: TextSearchDependencies,
  { text, filters }: Pick<TextSearch, 'text' | 'filters'>,
): Promise<SemanticMatches | undefined> {
  if (!isEmbeddable(extractKeywords(text))) return new Map();

  const vector = await embedder.embedQuery(text).catch((error: unknown) => {
    logger.warn({ err: error }, 'Query embedding failed');
    return undefined;
  });
  const { modelId } = embedder;
  return (
    vector &&
    findSemanticMatches(database, {
      filters,
      modelId,
      vector,
      minCosine: MIN_QUERY_COSINE,
    })
  );
}

function createNotices(
  text: string,
  keywordMatches: KeywordMatch[],
  semanticMatches: SemanticMatches | undefined,
): SearchNotice[] {
  const notices: SearchNotice[] = [];
  if (keywordMatches.some(match => match.replacement?.kind === 'correction')) {
    notices.push({
      code: 'query_corrected',
      message: `Showing results for “${applyReplacements(text, keywordMatches).trim()}”.`,
    });
  }
  if (!semanticMatches) {
    notices.push({
      code: 'keyword_only',
      message:
        "Search by meaning isn't available right now, so these results match your words only.",
    });
  }
  return notices;
}

/** Scores every item that matches `text` by keyword or by meaning. */
export async function searchText(
  dependencies: TextSearchDependencies,
  { text, spaceIds, filters, firstPageStatistics }: TextSearch,
): Promise<TextMatches> {
  const keywords = extractKeywords(text);
  const keywordSearch = matchKeywords(
    { database: dependencies.database, spaceIds },
    keywords,
  );
  // English words are never replaced, so their embedding need not wait for the lookup.
  const correctedText = keywords.every(keyword => keyword.isEnglish)
    ? text
    : applyReplacements(text, await keywordSearch);
  const [keywordMatches, semanticMatches] = await Promise.all([
    keywordSearch,
    searchMeaning(dependencies, { text: correctedText, filters }),
  ]);

  return {
    ...scoreItems({
      keywordMatches,
      semanticMatches: semanticMatches ?? new Map(),
      firstPageStatistics,
    }),
    phrases: keywordMatches.flatMap(({ keyword, alternatives }) => [
      keyword.terms,
      ...alternatives.map(alternative => [alternative.term]),
    ]),
    notices: createNotices(text, keywordMatches, semanticMatches),
  };
}
