import type { ItemSummary, Space } from '@tuckaway/contract';
import { useSpaces } from '../../api/spaces';
import { selectSession } from '../../session/session';
import { useAppSelector } from '../../store/hooks';

/** Returns the Spaces that the user may move `item` to: none unless they saved it. */
export function useTargetSpaces(item: ItemSummary): Space[] {
  const { data: spaces = [] } = useSpaces();
  const userId = useAppSelector(selectSession)?.userId;

  if (item.creatorId !== userId || item.status === 'queued') return [];
  return spaces.filter(space => space.id !== item.spaceId);
}
