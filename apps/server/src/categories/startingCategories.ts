import type { CategoryIcon } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';

const STARTING_CATEGORIES = [
  { key: 'recipes', name: 'Recipes', icon: 'chef-hat' },
  { key: 'fitness', name: 'Fitness', icon: 'dumbbell' },
  { key: 'travel', name: 'Travel', icon: 'plane' },
  { key: 'shopping', name: 'Shopping', icon: 'shopping-bag' },
  { key: 'work', name: 'Work', icon: 'briefcase' },
  { key: 'tech', name: 'Tech', icon: 'cpu' },
  { key: 'money', name: 'Money', icon: 'wallet' },
  { key: 'household', name: 'Household', icon: 'house' },
  { key: 'entertainment', name: 'Entertainment', icon: 'popcorn' },
  { key: 'videos', name: 'Videos', icon: 'video' },
  { key: 'other', name: 'Other', icon: 'archive' },
] as const satisfies { key: string; name: string; icon: CategoryIcon }[];

export type StartingCategoryKey = (typeof STARTING_CATEGORIES)[number]['key'];

export function hasStartingName(category: {
  systemKey: StartingCategoryKey | null;
  name: string;
}): boolean {
  return STARTING_CATEGORIES.some(
    ({ key, name }) => key === category.systemKey && name === category.name,
  );
}

export async function insertStartingCategories(
  queryable: Queryable,
  spaceId: string,
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO categories (space_id, system_key, name, icon, created_by)
    SELECT ${spaceId}, key, name, icon, 'system'
    FROM json_to_recordset(${JSON.stringify(STARTING_CATEGORIES)}) AS (key text, name text, icon text)`);
}
