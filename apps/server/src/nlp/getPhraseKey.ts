import pluralize from 'pluralize';

/** Returns the words of `text` without case, accents and possessive endings. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]s\b/g, '');
  return foldedText.match(/[\p{L}\p{N}\p{M}]{1,40}/gu) ?? [];
}

export function getWordKeys(text: string): string[] {
  return splitWords(text).map(word =>
    word.length > 2 ? pluralize.singular(word) : word,
  );
}

/** Forms of one phrase share a key: "Road trips", "road-trip" and "#roadtrip". */
export function getPhraseKey(phrase: string): string {
  return getWordKeys(phrase).join('');
}
