import type { Channel, SavedVia } from '@tuckaway/contract';

export interface Sample {
  ageInDays: number;
  /** A channel stands for a save through its agent. */
  via: Exclude<SavedVia, 'agent'> | Channel;
  isLiked?: boolean;
}

export interface SampleLink extends Sample {
  url: string;
  title: string;
  description: string;
  paragraphs?: string[];
  /** The name of the Fluent Emoji that the preview image shows. */
  emoji: string;
}
