import { tokenizeText } from '../analysis/tokenizeText';
import { findRelatedTerms } from './relatedTerms';

export interface RelatedTermRows {
  /** `terms` is the text form of a `tsvector`. */
  groups: { weight: number; terms: string }[];
  words: string[];
}

/** Weaker terms are not offered as completions or corrections. */
const MIN_VOCABULARY_WEIGHT = 0.45;

/** Three levels, so that a lookup reads a weight from the row and not from its terms. */
function roundWeight(weight: number): number {
  if (weight >= 0.6) return 0.7;
  return weight >= 0.4 ? 0.5 : 0.3;
}

/** The words of `impliedText` become related terms themselves. */
export async function buildRelatedTermRows({
  text,
  impliedText,
}: {
  text: string;
  impliedText: string;
}): Promise<RelatedTermRows> {
  const relatedTerms = [
    ...tokenizeText(impliedText).map(token => ({ ...token, weight: 1 })),
    ...(await findRelatedTerms(text)),
  ];
  const termsByWeight = new Map<number, string>();
  for (const { term, weight } of relatedTerms) {
    const level = roundWeight(weight);
    termsByWeight.set(level, `${termsByWeight.get(level) ?? ''} '${term}'`);
  }
  return {
    groups: Array.from(termsByWeight, ([weight, terms]) => ({ weight, terms })),
    words: relatedTerms
      .filter(({ weight }) => weight >= MIN_VOCABULARY_WEIGHT)
      .map(({ word }) => word),
  };
}
