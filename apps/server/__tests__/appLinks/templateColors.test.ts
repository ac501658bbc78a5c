import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { darkPalette, lightPalette } from '../../../mobile/src/theme/palette';
import { TEMPLATES_DIRECTORY } from '../../src/paths';

const listColors = text => text.toLowerCase().match(/#[\da-f]{6}/g);

it.each([
  'pages/styles.css',
  'email/layout.eta',
  'email/reminder.eta',
  'email/signInCode.eta',
])("%s uses only the phone app's colors", async fileName => {
  const template = await readFile(
    path.join(TEMPLATES_DIRECTORY, fileName),
    'utf8',
  );

  expect(listColors(JSON.stringify([lightPalette, darkPalette]))).toEqual(
    expect.arrayContaining(listColors(template)),
  );
});
