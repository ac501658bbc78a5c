const FUNCTION_WORDS = `
  a about after all am an and any are as at be been but by can could did didn do does doesn
  don for from had has have he her here him his how i if in into is isn it its just ll me
  my no not of on or our re s she should so some t than that the their them then there these
  they this those to us ve was we were what when where which who why will with would you your`;

/** Words that refer to the save itself: "that thing I saved". */
const PLACEHOLDER_WORDS = 'one ones saved saw something stuff thing things';

const CHINESE_AND_JAPANESE_PARTICLES = '的 了 の は が を に で と も へ';

const STOP_WORDS = new Set(
  `${FUNCTION_WORDS} ${PLACEHOLDER_WORDS} ${CHINESE_AND_JAPANESE_PARTICLES}`
    .trim()
    .split(/\s+/),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
