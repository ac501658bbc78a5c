import type { CategoryIcon, ItemKind, ItemSummary } from '@tuckaway/contract';
import Archive from 'lucide-react-native/icons/archive';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import Cpu from 'lucide-react-native/icons/cpu';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tint } from '../theme';
import { CATEGORY_TINTS, ITEM_KIND_TINTS } from '../theme/tileTints';
import type { Glyph } from './Icon';
import type { TileAppearance } from './IconTile';

function createTiles<Key extends string>(
  tints: Record<Key, Tint>,
  icons: Record<Key, Glyph>,
): Record<Key, TileAppearance> {
  const tiles = {} as Record<Key, TileAppearance>;
  for (const key in tints) tiles[key] = { icon: icons[key], tint: tints[key] };
  return tiles;
}

export const categoryTiles = createTiles<CategoryIcon>(CATEGORY_TINTS, {
  folder: Folder,
  'chef-hat': ChefHat,
  dumbbell: Dumbbell,
  plane: Plane,
  'shopping-bag': ShoppingBag,
  briefcase: Briefcase,
  cpu: Cpu,
  wallet: Wallet,
  house: House,
  popcorn: Popcorn,
  video: Video,
  archive: Archive,
  'book-open': BookOpen,
  'graduation-cap': GraduationCap,
  'heart-pulse': HeartPulse,
  music: Music,
  camera: Camera,
  palette: Palette,
  sprout: Sprout,
  'paw-print': PawPrint,
  baby: Baby,
  car: Car,
  shirt: Shirt,
  gift: Gift,
  'gamepad-2': Gamepad2,
  lightbulb: Lightbulb,
  newspaper: Newspaper,
  mountain: Mountain,
  coffee: Coffee,
  wrench: Wrench,
});

export const itemKindTiles = createTiles<ItemKind>(ITEM_KIND_TINTS, {
  link: Link,
  note: NotebookPen,
  image: Image,
  screenshot: Image,
  document: FileText,
});

/** Returns the tile of an item that has no thumbnail. */
export function getItemTile(item: ItemSummary): TileAppearance {
  return item.categoryIcon
    ? categoryTiles[item.categoryIcon]
    : itemKindTiles[item.kind];
}
