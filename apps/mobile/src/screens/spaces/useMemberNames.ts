import { getDisplayName } from '@tuckaway/contract';
import { useMembers } from '../../api/spaceMembers';
import { selectUser } from '../../store/accountCache';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that names a user after "by". It returns nothing until the members have loaded. */
export function useMemberNames(
  spaceId: string,
): (userId: string) => string | undefined {
  const user = useAppSelector(selectUser);
  const isSharedSpace = user && user.personalSpaceId !== spaceId;
  const members = useMembers(isSharedSpace ? spaceId : undefined).data;

  return userId => {
    if (userId === user?.id) return 'you';
    if (!members) return undefined;
    const member = members.find(candidate => candidate.userId === userId);
    return member ? getDisplayName(member.email) : 'a former member';
  };
}
