import type { ItemSummary, RoutingRule } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../db/database';
import { selectRuleGroups } from './queries';

export interface Move {
  userId: string;
  item: ItemSummary;
  /** The target category. */
  categoryId: string;
}

export async function setUserCategory(
  queryable: Queryable,
  { item, categoryId }: Move,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE items SET category_id = ${categoryId}, categorized_by = 'user' WHERE id = ${item.id}`);
}

export async function deleteEarlierMoves(
  queryable: Queryable,
  { userId, item }: Move,
): Promise<void> {
  await queryable.execute(sql`
    UPDATE routing_rules SET moved_item_ids = array_remove(moved_item_ids, ${item.id})
    WHERE user_id = ${userId} AND space_id = ${item.spaceId} AND ${item.id} = ANY(moved_item_ids)`);
}

interface ActiveRule {
  tag: string;
  wasActive: boolean;
}

/** Counts the move toward the rule of each of the item's tags. Returns those that are active. */
export function insertMove(
  queryable: Queryable,
  { userId, item, categoryId }: Move,
): Promise<ActiveRule[]> {
  // The subquery reads routing_rules as it was before the insert.
  return queryable.queryRows(sql`
    WITH counted AS (
      INSERT INTO routing_rules (user_id, space_id, source, tag, from_category_id, to_category_id, moved_item_ids)
      SELECT ${userId}, ${item.spaceId}, ${item.source}, tag, ${item.categoryId}, ${categoryId}, ${[item.id]}
      FROM unnest(${item.tags}::text[]) AS tag
      ON CONFLICT (space_id, tag, user_id, source, to_category_id) DO UPDATE
        SET moved_item_ids = routing_rules.moved_item_ids || excluded.moved_item_ids,
          from_category_id = excluded.from_category_id, updated_at = now()
      RETURNING id, tag, is_active
    )
    SELECT tag, EXISTS (SELECT FROM routing_rules WHERE id = counted.id AND is_active) AS was_active
    FROM counted WHERE is_active`);
}

function matchRules({ userId, item, categoryId }: Move, tags: string[]): Sql {
  return sql`
    user_id = ${userId} AND source = ${item.source}
    AND tag = ANY(${tags}) AND to_category_id = ${categoryId}`;
}

export function getRuleGroup(
  queryable: Queryable,
  move: Move,
  tags: string[],
): Promise<RoutingRule> {
  return queryable.queryOneRow(selectRuleGroups(matchRules(move, tags)));
}

export async function deleteRules(
  queryable: Queryable,
  move: Move,
  tags: string[],
): Promise<void> {
  await queryable.execute(
    sql`DELETE FROM routing_rules WHERE ${matchRules(move, tags)}`,
  );
}
