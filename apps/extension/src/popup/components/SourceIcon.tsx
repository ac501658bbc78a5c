// Font Awesome Free brand marks, by Fonticons, Inc., under CC BY 4.0.
import {
  faChrome,
  faInstagram,
  faLinkedin,
  faTelegram,
  faTiktok,
  faWhatsapp,
  faYoutube,
  type IconDefinition,
} from '@fortawesome/free-brands-svg-icons';
import type { Source } from '@tuckaway/contract';
import {
  FileText,
  Globe,
  Image,
  NotebookPen,
  type LucideIcon,
} from 'lucide-preact';

const sourceGlyphs: Record<Source, IconDefinition | LucideIcon> = {
  instagram: faInstagram,
  tiktok: faTiktok,
  youtube: faYoutube,
  linkedin: faLinkedin,
  web: Globe,
  photos: Image,
  whatsapp: faWhatsapp,
  telegram: faTelegram,
  extension: faChrome,
  note: NotebookPen,
  other: FileText,
};

interface Props {
  source: Source;
  size: number;
}

export default function SourceIcon({ source, size }: Props) {
  const Glyph = sourceGlyphs[source];
  if (!('iconName' in Glyph)) return <Glyph size={size} />;

  const [width, height, , , path] = Glyph.icon;
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${width} ${height}`}
    >
      <path d={String(path)} fill="currentColor" />
    </svg>
  );
}
