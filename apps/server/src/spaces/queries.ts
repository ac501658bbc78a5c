import type { Space, SpaceRole } from '@tuckaway/contract';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../db/database';

function selectSpacesOfUser(userId: string) {
  return sql`
    SELECT spaces.id, spaces.name, spaces.owner_id, spaces.is_personal, spaces.created_at, space_members.role,
      (SELECT count(*) FROM space_members WHERE space_id = spaces.id) AS member_count,
      (SELECT coalesce(sum(item_count), 0) FROM categories WHERE space_id = spaces.id) AS item_count
    FROM spaces JOIN space_members ON space_members.space_id = spaces.id
    WHERE space_members.user_id = ${userId}`;
}

export function listSpaces(
  queryable: Queryable,
  userId: string,
): Promise<Space[]> {
  return queryable.queryRows(sql`
    ${selectSpacesOfUser(userId)} ORDER BY spaces.is_personal DESC, space_members.joined_at`);
}

export function findSpace(
  queryable: Queryable,
  userId: string,
  spaceId: string,
): Promise<Space | undefined> {
  return queryable.queryFirstRow(
    sql`${selectSpacesOfUser(userId)} AND spaces.id = ${spaceId}`,
  );
}

export function lockSpace(
  transaction: Transaction,
  userId: string,
  spaceId: string,
): Promise<Space | undefined> {
  return transaction.queryFirstRow(sql`
    ${selectSpacesOfUser(userId)} AND spaces.id = ${spaceId} FOR NO KEY UPDATE`);
}

export interface NewSpace {
  ownerId: string;
  name: string;
  isPersonal: boolean;
}

export function insertSpace(
  queryable: Queryable,
  { ownerId, name, isPersonal }: NewSpace,
): Promise<{ id: string }> {
  return queryable.queryOneRow(sql`
    INSERT INTO spaces (owner_id, name, is_personal) VALUES (${ownerId}, ${name}, ${isPersonal}) RETURNING id`);
}

export async function insertMember(
  queryable: Queryable,
  {
    spaceId,
    userId,
    role,
  }: { spaceId: string; userId: string; role: SpaceRole },
): Promise<void> {
  await queryable.execute(sql`
    INSERT INTO space_members (space_id, user_id, role) VALUES (${spaceId}, ${userId}, ${role})
    ON CONFLICT DO NOTHING`);
}

export async function updateSpaceName(
  queryable: Queryable,
  spaceId: string,
  name: string,
): Promise<void> {
  await queryable.execute(
    sql`UPDATE spaces SET name = ${name} WHERE id = ${spaceId}`,
  );
}
