import type { StartingCategoryKey } from '../../categories/startingCategories';
import entertainment from './lexicon/entertainment.json';
import fitness from './lexicon/fitness.json';
import household from './lexicon/household.json';
import money from './lexicon/money.json';
import other from './lexicon/other.json';
import recipes from './lexicon/recipes.json';
import shopping from './lexicon/shopping.json';
import tech from './lexicon/tech.json';
import travel from './lexicon/travel.json';
import work from './lexicon/work.json';

/** Videos is a format, not a subject. */
export type Subject = Exclude<StartingCategoryKey, 'videos'>;

/** The term lists are comma-separated. */
interface LexiconEntry {
  /** Also the tag that the topic's items share, however they are worded. */
  name: string;
  /** Set when the name is too broad or too loose a fit to be a tag. */
  isUntagged?: boolean;
  /** Set when the topic fits most items of its subject, as "recipe" does. */
  isGeneral?: boolean;
  /** A tag shared with related topics, such as "workout" for yoga. */
  broaderTag?: string;
  /** Terms that imply the topic and are good tags themselves. */
  keywords?: string;
  /** Terms that imply the topic. */
  strongCues?: string;
  /** Terms that also have other meanings. */
  weakCues?: string;
}

export interface Topic extends LexiconEntry {
  subject: Subject;
}

const LEXICON: Record<Subject, LexiconEntry[]> = {
  recipes,
  fitness,
  travel,
  shopping,
  work,
  tech,
  money,
  household,
  entertainment,
  other,
};

export const SUBJECTS = Object.keys(LEXICON) as Subject[];

export const TOPICS: Topic[] = SUBJECTS.flatMap(subject =>
  LEXICON[subject].map(entry => ({ ...entry, subject })),
);
