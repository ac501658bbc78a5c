import { SOURCES, type Source } from '@tuckaway/contract';
import {
  createPhrasePattern,
  findSpans,
  PHRASE_END,
  type Span,
} from './phrases';

export interface SourcePhrase extends Span {
  sources: Source[];
}

/** Identifies the sources inside a phrase that has matched. */
const SOURCE_KEYWORDS: Partial<Record<Source, RegExp>> = {
  instagram: /\b(?:insta|ig\b)|(?:^|, | or | and )reels/,
  tiktok: /\btik ?tok/,
  youtube: /\b(?:youtube|yt)\b/,
  linkedin: /\blinkedin/,
  web: /\bweb\b/,
  photos: /\b(?:photo|camera)/,
  whatsapp: /\bwhatsapp/,
  telegram: /\btelegram/,
  extension: /\b(?:extension|chrome)/,
  note: /\bnotes/,
};

/** Matches after the words that can open a query, or after another filter. */
const PHRASE_START = `(?<=(?:^|,) ?(?:(?:all|find|liked|me|my|only|show|that|the|those) )*)`;
/** In "how to grow on instagram" and "notes about tiktoks", the network is the topic. */
const NOT_A_TOPIC = String.raw`(?<!\bhow to [^,]*|\babout )`;

const NETWORK =
  '(?:instagram|insta|ig|tik ?tok|youtube|yt|linkedin|whatsapp|telegram)';
const OWN_COLLECTION = 'my (?:notes|photos|photo library|camera roll)';
const ORIGIN = `(?:${NETWORK}|${OWN_COLLECTION}|notes|photos|(?:the )?(?:web|camera roll|(?:chrome |browser )?extension)|chrome)`;
const NETWORK_POSTS = `(?:tik ?toks|${NETWORK} (?:clip|link|message|post|reel|save|short|video)s?)`;

function createListPattern(element: string): string {
  return `${element}(?:(?:, |,? or |,? and )(?:from )?${element})*`;
}

const SOURCE_PHRASE = createPhrasePattern(
  [
    `(?:from|off|through|via) ${createListPattern(`(?:${NETWORK_POSTS}|${ORIGIN})`)}`,
    `in ${createListPattern(`(?:${OWN_COLLECTION}|whatsapp|telegram)`)}`,
    `${NOT_A_TOPIC}on ${createListPattern(NETWORK)}`,
    // A network's name alone is text: it may be the start of "tiktok marketing".
    `${PHRASE_START}(?!(?<=^ ?)${NETWORK} ?$)${createListPattern(`(?:${NETWORK_POSTS}|${NETWORK}|reels)`)}(?! for | and )`,
    `${NOT_A_TOPIC}${createListPattern(NETWORK_POSTS)}`,
    // Before a topic ("photos of Rome"), these nouns can describe a save from any source.
    `${PHRASE_START}(?:notes|photos)(?=(?: i saved)? ,+[ .?]*$)`,
  ].map(pattern => pattern + PHRASE_END),
);

const LIKED = '(?:liked|hearted|favou?rited)';
// Other uses are text: "the wine everyone liked", "most liked post".
const LIKED_PHRASE = createPhrasePattern([
  String.raw`(?<=\bi(?:'ve| have| had)?(?: really| saved and)? )${LIKED}`,
  `${PHRASE_START}${LIKED}`,
  `(?:${PHRASE_START}|(?:from|in) (?:my )?)(?:likes|favou?rites)${PHRASE_END}`,
]);

export function findSourcePhrases(matchText: string): SourcePhrase[] {
  return findSpans(matchText, SOURCE_PHRASE).map(span => {
    const phrase = matchText.slice(span.start, span.end);
    const sources = SOURCES.filter(source =>
      SOURCE_KEYWORDS[source]?.test(phrase),
    );
    return { ...span, sources };
  });
}

export function findLikedPhrases(matchText: string): Span[] {
  return findSpans(matchText, LIKED_PHRASE);
}
