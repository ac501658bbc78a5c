import { icons as lucideSet } from '@iconify-json/lucide';
import { CATEGORY_ICONS, type CategoryIcon } from '@tuckaway/contract';

function createSymbol(name: CategoryIcon): string {
  const icon = lucideSet.icons[name];
  if (!icon) throw new Error(`Unknown Lucide icon "${name}"`);
  return `<symbol id="${name}" viewBox="0 0 24 24">${icon.body}</symbol>`;
}

/** Returns an SVG sprite with each category icon under its Lucide name. */
export function createCategoryIconSprite(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg">${CATEGORY_ICONS.map(createSymbol).join('')}</svg>`;
}
