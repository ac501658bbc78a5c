import type { Classifier } from '../../apps/server/src/pipeline/classification/classifier';

/** Chooses the first category whose name, without a final "s", is in the item's title or text. */
export function createFakeClassifier(): Classifier {
  return {
    classifyItem({ title, text, categories }) {
      const content = `${title} ${text}`.toLowerCase();
      const category = categories.find(({ name }) =>
        content.includes(name.toLowerCase().replace(/s$/, '')),
      );
      return Promise.resolve(category?.id);
    },
  };
}
