import type { ItemSummary, RoutingRule } from '@tuckaway/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../db/database';

/** Selects the active rules that match `condition`, grouped by source and target category, newest first. */
export function selectRuleGroups(condition: Sql): Sql {
  return sql`
    SELECT min(rules.id::text) AS id, rules.user_id, spaces.id AS space_id, spaces.name AS space_name,
      rules.source, array_agg(rules.tag ORDER BY rules.move_count DESC, rules.tag) AS tags,
      concat_ws('|', 'source:' || rules.source, string_agg('tag:' || rules.tag, '|' ORDER BY rules.tag)) AS match_key,
      (array_agg(rules.from_category_id ORDER BY rules.updated_at DESC))[1] AS from_category_id,
      categories.id AS to_category_id, categories.name AS to_category_name,
      categories.icon AS to_category_icon, max(rules.move_count) AS move_count, true AS active
    FROM routing_rules AS rules
    JOIN categories ON categories.id = rules.to_category_id
    JOIN spaces ON spaces.id = rules.space_id
    WHERE rules.is_active AND ${condition}
    GROUP BY rules.user_id, spaces.id, categories.id, rules.source
    ORDER BY max(rules.updated_at) DESC`;
}

export function listRoutingRules(
  queryable: Queryable,
  userId: string,
): Promise<RoutingRule[]> {
  return queryable.queryRows(selectRuleGroups(sql`user_id = ${userId}`));
}

/** Deletes the group of `ruleId` with its counted moves. Returns the number of rows. */
export function deleteRuleGroup(
  queryable: Queryable,
  { userId, ruleId }: { userId: string; ruleId: string },
): Promise<number> {
  return queryable.execute(sql`
    DELETE FROM routing_rules AS rules USING routing_rules AS selected
    WHERE selected.id = ${ruleId} AND selected.user_id = ${userId}
      AND rules.user_id = selected.user_id
      AND rules.to_category_id = selected.to_category_id
      AND rules.source IS NOT DISTINCT FROM selected.source`);
}

/** Among the active rules, the target with the most matching tags wins, then the newest. */
export function findRuleTarget(
  queryable: Queryable,
  {
    spaceId,
    creatorId,
    source,
    tags,
  }: Pick<ItemSummary, 'spaceId' | 'creatorId' | 'source' | 'tags'>,
): Promise<{ categoryId: string } | undefined> {
  return queryable.queryFirstRow(sql`
    SELECT to_category_id AS category_id FROM routing_rules
    WHERE space_id = ${spaceId} AND tag = ANY(${tags}) AND is_active
      AND (source IS NULL OR (source = ${source} AND user_id = ${creatorId}))
    GROUP BY to_category_id
    ORDER BY count(DISTINCT tag) DESC, max(updated_at) DESC
    LIMIT 1`);
}

/** Inserts a rule that is active at once, for every source and member. */
export async function insertTagRule(
  queryable: Queryable,
  {
    userId,
    spaceId,
    tag,
    categoryId,
  }: { userId: string; spaceId: string; tag: string; categoryId: string },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO routing_rules (user_id, space_id, tag, to_category_id)
    VALUES (${userId}, ${spaceId}, ${tag}, ${categoryId})`);
}
