import { getPhraseKey, getWordKeys } from '../../nlp/getPhraseKey';

const MEDIA_WORDS = `
  article blog caption channel clip comment content copy doc document docx download edition
  episode file image img jpeg jpg link media message newsletter note page pdf photo pic picture
  png post print reel scan screenshot section shorts site stream text thread title untitled
  update url version video vlog web website www com http https`;

const SOCIAL_WORDS = `
  aesthetic asmr bio challenge explore explorepage facebook follow follower foryou foryoupage
  fyp goals grwm hashtag inspiration inspo insta instagram like linkedin lol motivation omg
  photooftheday pov reddit reply repost satisfying share subscribe telegram tiktok trend
  trending twitter vibe view viral whatsapp youtube`;

const FORMAT_WORDS = `
  advice alternative answer approach basics beginner benefit breakdown cheat checklist
  comparison confirmation cons detail difference essentials example explainer fact faq guide
  hack idea info information instructions intro introduction lesson list method mistake
  option overview pick plan pros question reason rec recap recommendation reminder review roundup
  routine rule secret session sheet sign step story summary technique thought tip trick
  tutorial walkthrough way`;

const TIME_WORDS = `
  afternoon date day decade evening hour min minute moment month morning night second time
  today tomorrow tonight week weekday weekend weeknight year yesterday daily weekly monthly
  monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec`;

const VAGUE_NOUNS = `
  amount anyone anything area back bit bottom case chance change choice couple cup end everyone
  everything form front group guy half hand home hundred issue item kind kit level life line lot
  man matter middle million name need nobody nothing number order others pair part people
  percent person piece place point problem process rest result round set setup side size
  someone something sort spot start stuff style system thanks thing thousand top total type
  use value woman word world`;

const MODIFIERS = `
  amazing awesome bad beautiful best better big cheap classic complete cool cute easy fast
  favorite favourite first free fresh full fun good great hard hello high huge important killer last
  lazy little long love low new next nice old perfect please quick real right short simple
  small special tiny ultimate worth wrong`;

const FUNCTION_WORDS = 'a for gonna gotta in my of our the to wanna';

const GENERIC_KEYS = new Set(
  [
    MEDIA_WORDS,
    SOCIAL_WORDS,
    FORMAT_WORDS,
    TIME_WORDS,
    VAGUE_NOUNS,
    MODIFIERS,
    FUNCTION_WORDS,
  ].flatMap(getWordKeys),
);

const COMMUNITY_HASHTAG =
  /^(fyp|insta(good|daily|food))|.(tok|stagram|reels|tips|hacks|vibes|inspo|community)$/;

/** Whether a lower-case `word` could be on an item of any topic. */
export function isGenericWord(word: string): boolean {
  return GENERIC_KEYS.has(getPhraseKey(word)) || COMMUNITY_HASHTAG.test(word);
}
