import { useSpaces } from '../api/spaces';

export function useIsSpaceOwner(spaceId: string): boolean {
  const { data: spaces = [] } = useSpaces();
  return spaces.some(({ id, role }) => id === spaceId && role === 'owner');
}
