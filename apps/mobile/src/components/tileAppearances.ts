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
import type { TileAppearance } from './IconTile';

export const categoryTiles: Record<CategoryIcon, TileAppearance> = {
  folder: { icon: Folder, tint: 'blue' },
  'chef-hat': { icon: ChefHat, tint: 'orange' },
  dumbbell: { icon: Dumbbell, tint: 'green' },
  plane: { icon: Plane, tint: 'blue' },
  'shopping-bag': { icon: ShoppingBag, tint: 'red' },
  briefcase: { icon: Briefcase, tint: 'purple' },
  cpu: { icon: Cpu, tint: 'blue' },
  wallet: { icon: Wallet, tint: 'yellow' },
  house: { icon: House, tint: 'green' },
  popcorn: { icon: Popcorn, tint: 'orange' },
  video: { icon: Video, tint: 'red' },
  archive: { icon: Archive, tint: 'purple' },
  'book-open': { icon: BookOpen, tint: 'yellow' },
  'graduation-cap': { icon: GraduationCap, tint: 'blue' },
  'heart-pulse': { icon: HeartPulse, tint: 'red' },
  music: { icon: Music, tint: 'purple' },
  camera: { icon: Camera, tint: 'green' },
  palette: { icon: Palette, tint: 'orange' },
  sprout: { icon: Sprout, tint: 'green' },
  'paw-print': { icon: PawPrint, tint: 'yellow' },
  baby: { icon: Baby, tint: 'red' },
  car: { icon: Car, tint: 'blue' },
  shirt: { icon: Shirt, tint: 'purple' },
  gift: { icon: Gift, tint: 'red' },
  'gamepad-2': { icon: Gamepad2, tint: 'purple' },
  lightbulb: { icon: Lightbulb, tint: 'yellow' },
  newspaper: { icon: Newspaper, tint: 'blue' },
  mountain: { icon: Mountain, tint: 'green' },
  coffee: { icon: Coffee, tint: 'orange' },
  wrench: { icon: Wrench, tint: 'yellow' },
};

export const itemKindTiles: Record<ItemKind, TileAppearance> = {
  link: { icon: Link, tint: 'blue' },
  note: { icon: NotebookPen, tint: 'yellow' },
  image: { icon: Image, tint: 'green' },
  screenshot: { icon: Image, tint: 'green' },
  document: { icon: FileText, tint: 'purple' },
};

/** Returns the tile of an item that has no thumbnail. */
export function getItemTile(item: ItemSummary): TileAppearance {
  return item.categoryIcon
    ? categoryTiles[item.categoryIcon]
    : itemKindTiles[item.kind];
}
