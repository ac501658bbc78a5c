import {
  deriveTitle,
  getDisplayHost,
  ITEM_KIND_LABELS,
} from '@tuckaway/contract';
import type { NewSave } from '../offline/saveItem';
import { formatCount } from '../utils/formatCount';

export function isImageSave({ kind }: NewSave): boolean {
  return kind === 'image' || kind === 'screenshot';
}

function getOrigin({ kind, url, file }: NewSave): string {
  return url ? getDisplayHost(url) : (file?.name ?? ITEM_KIND_LABELS[kind]);
}

function getCommonNoun(saves: NewSave[]): string {
  if (saves.every(isImageSave)) return 'photo';
  return saves.some(({ file }) => file) ? 'file' : 'link';
}

/** Returns the two lines of a share's preview. */
export function describeSaves(saves: NewSave[]): {
  title: string;
  caption: string;
} {
  const [save] = saves;
  const origins = [...new Set(saves.map(getOrigin))].join(', ');
  if (!save || saves.length > 1) {
    return {
      title: formatCount(saves.length, getCommonNoun(saves)),
      caption: origins,
    };
  }

  const title =
    save.title ?? deriveTitle({ ...save, fileName: save.file?.name });
  return {
    title,
    caption: title === origins ? ITEM_KIND_LABELS[save.kind] : origins,
  };
}
