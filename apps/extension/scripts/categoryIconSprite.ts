import { CATEGORY_ICONS, type CategoryIcon } from '@tuckaway/contract';
import { icons } from 'lucide-preact';
import { createElement } from 'preact';
import { renderToString } from 'preact-render-to-string';

function toPascalCase(kebabCaseName: string): string {
  return kebabCaseName
    .split('-')
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join('');
}

function renderIcon(name: CategoryIcon): string {
  const Icon = icons[toPascalCase(name) as keyof typeof icons];
  return renderToString(createElement(Icon, { id: name }));
}

/** Returns an SVG sprite with each category icon under its Lucide name. */
export function createCategoryIconSprite(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg">${CATEGORY_ICONS.map(renderIcon).join('')}</svg>`;
}
