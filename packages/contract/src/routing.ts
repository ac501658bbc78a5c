import type { CategoryIcon } from './category';
import type { Item } from './item';
import { SOURCE_LABELS, type Source } from './source';

/** The active rules that share a source and a target category. */
export interface RoutingRule {
  id: string;
  userId: string;
  spaceId: string;
  spaceName: string;
  /** `null` matches every source: the rule comes from an accepted suggestion. */
  source: Source | null;
  /** An item matches if it has any of these tags. */
  tags: string[];
  /** `source` and `tags` in one string, such as "source:youtube|tag:workout". */
  matchKey: string;
  /** The category that the latest counted move left; `null` if it is deleted or unknown. */
  fromCategoryId: string | null;
  toCategoryId: string;
  toCategoryName: string;
  toCategoryIcon: CategoryIcon;
  moveCount: number;
  active: true;
}

/** `GET /v1/routing-rules` */
export interface RoutingRuleListResponse {
  rules: RoutingRule[];
  nextCursor: string | null;
}

/** `PATCH /v1/items/:id` */
export interface UpdateItemResponse extends Item {
  /** Present when this request's move made a rule active. */
  learnedRule?: RoutingRule;
}

// Moving a whole category teaches dozens of tags.
const MAX_NAMED_TAG_COUNT = 5;

function describeSaves(source: Source | null): string {
  if (source === null) return 'Saves';
  if (source === 'other') return 'Documents';
  if (source === 'note' || source === 'photos') return SOURCE_LABELS[source];
  return `${SOURCE_LABELS[source]} saves`;
}

// Hermes has no Intl.ListFormat.
function joinAlternatives(words: string[]): string {
  return [words.slice(0, -1).join(', '), ...words.slice(-1)]
    .filter(Boolean)
    .join(' or ');
}

function describeTags(tags: string[]): string {
  const names = tags.slice(0, MAX_NAMED_TAG_COUNT).map(tag => `“${tag}”`);
  const remainingCount = tags.length - names.length;
  return joinAlternatives(
    remainingCount > 0 ? [...names, `${remainingCount} more`] : names,
  );
}

/** Returns a sentence such as: YouTube saves tagged “workout” go to Fitness */
export function describeRoutingRule({
  source,
  tags,
  toCategoryName,
}: RoutingRule): string {
  return `${describeSaves(source)} tagged ${describeTags(tags)} go to ${toCategoryName}`;
}
