import type { Source } from '@tuckaway/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { brandGlyphs } from './brandGlyphs';
import type { Glyph } from './Icon';

export const sourceGlyphs: Record<Source, Glyph> = {
  instagram: brandGlyphs.instagram,
  tiktok: brandGlyphs.tiktok,
  youtube: brandGlyphs.youtube,
  linkedin: brandGlyphs.linkedin,
  web: Globe,
  photos: Image,
  whatsapp: brandGlyphs.whatsapp,
  telegram: brandGlyphs.telegram,
  extension: brandGlyphs.chrome,
  note: NotebookPen,
  other: FileText,
};
