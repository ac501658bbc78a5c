import { stem } from 'porter2';

/** Forms of one phrase share a key: "Road trips", "road-trip" and "roadtrip". */
export function getPhraseKey(phrase: string): string {
  const letters = phrase
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’-]/g, '');
  return stem(letters);
}
