import {
  MAX_GENERATED_TAG_COUNT,
  type Tagger,
} from '../../apps/server/src/pipeline/tags/tagger';

/** Tags an item with its hashtags, or else with the longer words of its title. */
export function createFakeTagger(): Tagger {
  return {
    generateTags({ title, text }) {
      const hashtags = `${title} ${text}`
        .toLowerCase()
        .match(/(?<=#)\p{L}{1,20}/gu);
      const tags = hashtags ?? title.toLowerCase().match(/\p{L}{4,20}/gu);
      return Promise.resolve(
        [...new Set(tags)].slice(0, MAX_GENERATED_TAG_COUNT),
      );
    },
    close: () => Promise.resolve(),
  };
}
