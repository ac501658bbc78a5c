/** A SentencePiece vocabulary; a piece's index is its token id. */
export type Vocabulary = [piece: string, logProbability: number][];

type Pieces = Map<string, { tokenId: number; logProbability: number }>;

interface Segmentation {
  tokenIds: number[];
  logProbability: number;
}

const WORD_START_MARKER = '\u2581';
const UNKNOWN_TOKEN_ID = 0;
/** The first ids are control symbols, which no text produces. */
const RESERVED_TOKEN_COUNT = 6;
/** About 170 words. Encoding takes about 0.5 ms per token. */
const MAX_TOKEN_COUNT = 256;
/** Leaves out hashtag signs and emoji; the length bounds the quadratic search. */
const WORD_PATTERN = /[^\s#_\p{Extended_Pictographic}]{1,40}/gu;

/** Splits `word` into its most probable pieces by Viterbi search. */
function tokenizeWord(word: string, pieces: Pieces): number[] {
  const knownCharacters = Array.from(word).filter(character =>
    pieces.has(character),
  );
  if (knownCharacters.length === 0) return [];
  const text = WORD_START_MARKER + knownCharacters.join('');

  // Indexed by the length of the prefix of `text` that it covers.
  const bestSegmentations: Segmentation[] = [
    { tokenIds: [], logProbability: 0 },
  ];
  for (let end = 1; end <= text.length; end++) {
    for (let start = 0; start < end; start++) {
      const prefix = bestSegmentations[start];
      const piece = pieces.get(text.slice(start, end));
      if (!prefix || !piece) continue;
      const logProbability = prefix.logProbability + piece.logProbability;
      const best = bestSegmentations[end];
      if (best && best.logProbability > logProbability) continue;
      bestSegmentations[end] = {
        tokenIds: [...prefix.tokenIds, piece.tokenId],
        logProbability,
      };
    }
  }
  return bestSegmentations[text.length]?.tokenIds ?? [];
}

/** Returns a function that gives 1 to `MAX_TOKEN_COUNT` token ids for any text. */
export function createTokenizer(
  vocabulary: Vocabulary,
): (text: string) => number[] {
  const pieces: Pieces = new Map(
    vocabulary
      .map(
        ([piece, logProbability], tokenId) =>
          [piece, { tokenId, logProbability }] as const,
      )
      .slice(RESERVED_TOKEN_COUNT),
  );

  return text => {
    const normalizedText = text.normalize('NFKC').toLowerCase();
    const tokenIds: number[] = [];
    for (const [word] of normalizedText.matchAll(WORD_PATTERN)) {
      tokenIds.push(...tokenizeWord(word, pieces));
      if (tokenIds.length >= MAX_TOKEN_COUNT) break;
    }
    return tokenIds.length === 0
      ? [UNKNOWN_TOKEN_ID]
      : tokenIds.slice(0, MAX_TOKEN_COUNT);
  };
}
