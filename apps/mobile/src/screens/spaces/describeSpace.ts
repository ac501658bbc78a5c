import type { Space } from '@tuckaway/contract';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { TileAppearance } from '../../components/IconTile';
import type { Tint } from '../../theme';
import { formatCount } from '../../utils/formatCount';

const TINTS: Tint[] = ['orange', 'green', 'blue', 'purple', 'yellow', 'red'];

/** A Space or user has the same tint on every phone. */
export function getTintForId(id: string): Tint {
  return TINTS[parseInt(id.slice(0, 8), 16) % TINTS.length] ?? 'blue';
}

export function getSpaceTile({
  id,
  isPersonal,
}: Pick<Space, 'id' | 'isPersonal'>): TileAppearance {
  return isPersonal ? { icon: User } : { icon: Users, tint: getTintForId(id) };
}

export function describeAudience({ memberCount }: Space): string {
  return memberCount === 1 ? 'Only you' : formatCount(memberCount, 'member');
}
