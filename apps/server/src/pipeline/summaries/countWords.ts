const CJK = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}`;
// Chinese and Japanese have no spaces, and a word averages two characters.
const WORD = new RegExp(String.raw`[${CJK}]{1,2}|[^\s${CJK}]+`, 'gu');

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}
