import type { Excerpt } from '../excerpt';

export const MAX_GENERATED_TAG_COUNT = 5;

export interface TaggerInput extends Excerpt {
  /** The tags that the item's Space already uses, the most frequent first. */
  spaceTags: string[];
}

export interface Tagger {
  /** Returns at most `MAX_GENERATED_TAG_COUNT` normalized tags, the main topic first. */
  generateTags(input: TaggerInput): Promise<string[]>;
  close(): Promise<void>;
}
