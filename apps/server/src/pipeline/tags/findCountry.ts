import {
  findSynsets,
  followPointers,
  type Synset,
} from '../../nlp/wordnet/wordNet';

// From a district to its city, region and country.
const MAX_DEPTH = 3;

function hasHypernym(synset: Synset, pattern: RegExp): boolean {
  return followPointers(synset, ['hypernym']).some(({ words }) =>
    words.some(word => pattern.test(word)),
  );
}

function isCountry(synset: Synset): boolean {
  return hasHypernym(synset, /^(?:[A-Z].* )?country$/);
}

function isTown(synset: Synset): boolean {
  return hasHypernym(synset, /^town$/);
}

/** Returns the lower-case name of the country that contains the place `name`, if WordNet knows it. */
export function findCountry(name: string): string | undefined {
  const senses = findSynsets(name, 'noun');
  if (senses.some(isCountry)) return name;

  // WordNet lists the town of Cairo in Illinois before the city in Egypt.
  let places = [...senses.filter(sense => !isTown(sense)), ...senses].slice(
    0,
    1,
  );
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    places = places.flatMap(place => followPointers(place, ['holonym']));
    const countries = new Set(
      places.filter(isCountry).map(({ words }) => words[0]?.toLowerCase()),
    );
    // A river or a mountain range can be in several countries.
    if (countries.size > 0)
      return countries.size === 1 ? [...countries][0] : undefined;
  }
  return undefined;
}
