import type { Category } from '@tuckaway/contract';
import { getPhraseKey } from '../nlp/getPhraseKey';

function isNameOf(categories: Category[], tag: string): boolean {
  return categories.some(
    ({ name }) => getPhraseKey(name) === getPhraseKey(tag),
  );
}

/** Of the tags that moved items share, returns those that a narrower one makes unnecessary. */
export function findBroadTags(
  tags: string[],
  { categories, targetId }: { categories: Category[]; targetId: string },
): string[] {
  // Moves to Yoga tagged "yoga" and "workout" must not redirect every workout.
  const userCreatedTargets = categories.filter(
    ({ id, createdBy }) => id === targetId && createdBy !== 'system',
  );
  const otherTags = tags.filter(tag => !isNameOf(userCreatedTargets, tag));
  if (otherTags.length < tags.length) return otherTags;

  // Moves to Honeymoon tagged "japan" and "travel" must not redirect all of Travel.
  const otherCategories = categories.filter(({ id }) => id !== targetId);
  const categoryTags = tags.filter(tag => isNameOf(otherCategories, tag));
  return categoryTags.length < tags.length ? categoryTags : [];
}
