import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import sharp from 'sharp';
import { createCategoryIconSprite } from './categoryIconSprite';
import { createManifest, ICON_FILES } from './manifest';
import { createThemeStylesheet } from './themeStylesheet';

export const EXTENSION_DIRECTORY = path.join(import.meta.dirname, '..');

const ICON_PATH = path.join(EXTENSION_DIRECTORY, '../mobile/assets/icon.svg');

interface ExtensionBuild {
  serverOrigin: string;
  outputDirectory: string;
}

async function bundleSources({
  serverOrigin,
  outputDirectory,
}: ExtensionBuild): Promise<void> {
  const options: BuildOptions = {
    absWorkingDir: EXTENSION_DIRECTORY,
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    define: { SERVER_ORIGIN: JSON.stringify(serverOrigin) },
  };
  await build({
    ...options,
    entryPoints: {
      background: 'src/background/main.ts',
      popup: 'src/popup/main.tsx',
      styles: 'src/popup/styles/index.css',
    },
    banner: { css: createThemeStylesheet() },
  });
  await build({
    ...options,
    entryPoints: { readPage: 'src/page/readPage.ts' },
    // `chrome.scripting.executeScript` returns the value of a file's last statement.
    globalName: 'pageReader',
    footer: { js: 'pageReader.readPage();' },
  });
}

/** The source is square, because a phone applies its own mask. */
async function renderIcon(size: number, filePath: string): Promise<void> {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="24%"/></svg>`;
  await sharp(ICON_PATH)
    .resize(size)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toFile(filePath);
}

/** Replaces `outputDirectory` with an unpacked extension for the API at `serverOrigin`. */
export async function buildExtension({
  serverOrigin,
  outputDirectory,
}: ExtensionBuild): Promise<void> {
  const getOutputPath = (fileName: string) =>
    path.join(outputDirectory, fileName);

  await rm(outputDirectory, { recursive: true, force: true });
  await cp(path.join(EXTENSION_DIRECTORY, 'public'), outputDirectory, {
    recursive: true,
  });
  await bundleSources({ serverOrigin, outputDirectory });
  await writeFile(
    getOutputPath('categoryIcons.svg'),
    createCategoryIconSprite(),
  );
  await writeFile(
    getOutputPath('manifest.json'),
    JSON.stringify(createManifest(serverOrigin), null, 2),
  );
  for (const [size, fileName] of Object.entries(ICON_FILES)) {
    await renderIcon(Number(size), getOutputPath(fileName));
  }
}
