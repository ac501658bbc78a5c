import { createRoot } from 'react-dom/client';
import {
  darkPalette,
  lightPalette,
  type ColorName,
} from '../../apps/mobile/src/theme/palette';
import Console from './Console';

// The style sheet reads the app's own palette through custom properties.
const { tints, ...lightColors } = lightPalette;
for (const name of Object.keys(lightColors) as ColorName[]) {
  document.documentElement.style.setProperty(
    `--${name}`,
    `light-dark(${lightPalette[name]}, ${darkPalette[name]})`,
  );
}

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <Console />,
);
