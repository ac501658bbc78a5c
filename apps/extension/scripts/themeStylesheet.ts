import {
  darkPalette,
  lightPalette,
  type Palette,
} from '../../mobile/src/theme/palette';

function formatPalette({ tints, ...colors }: Palette): string {
  const variables = Object.entries(colors).map(
    ([name, color]) => `--${name}: ${color};`,
  );
  const tintRules = Object.entries(tints).map(
    ([name, { fill, icon }]) =>
      `.tile[data-tint='${name}'] { background: ${fill}; color: ${icon}; }`,
  );
  return [`:root { ${variables.join(' ')} }`, ...tintRules].join('\n');
}

/** Returns the phone app's palettes as CSS variables. */
export function createThemeStylesheet(): string {
  return `${formatPalette(lightPalette)}
@media (prefers-color-scheme: dark) {
${formatPalette(darkPalette)}
}`;
}
