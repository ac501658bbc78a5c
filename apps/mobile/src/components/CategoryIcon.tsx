import type { Category } from '@tuckaway/contract';
import IconTile from './IconTile';
import { categoryTiles } from './tileAppearances';

interface Props {
  icon: Category['icon'];
  size?: number;
}

export default function CategoryIcon({ icon, size }: Props) {
  return <IconTile {...categoryTiles[icon]} size={size} />;
}
