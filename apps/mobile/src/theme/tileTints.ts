import type { CategoryIcon, ItemKind } from '@tuckaway/contract';
import type { Tint } from './palette';

export const CATEGORY_TINTS: Record<CategoryIcon, Tint> = {
  folder: 'blue',
  'chef-hat': 'orange',
  dumbbell: 'green',
  plane: 'blue',
  'shopping-bag': 'red',
  briefcase: 'purple',
  cpu: 'blue',
  wallet: 'yellow',
  house: 'green',
  popcorn: 'orange',
  video: 'red',
  archive: 'purple',
  'book-open': 'yellow',
  'graduation-cap': 'blue',
  'heart-pulse': 'red',
  music: 'purple',
  camera: 'green',
  palette: 'orange',
  sprout: 'green',
  'paw-print': 'yellow',
  baby: 'red',
  car: 'blue',
  shirt: 'purple',
  gift: 'red',
  'gamepad-2': 'purple',
  lightbulb: 'yellow',
  newspaper: 'blue',
  mountain: 'green',
  coffee: 'orange',
  wrench: 'yellow',
};

export const ITEM_KIND_TINTS: Record<ItemKind, Tint> = {
  link: 'blue',
  note: 'yellow',
  image: 'green',
  screenshot: 'green',
  document: 'purple',
};
