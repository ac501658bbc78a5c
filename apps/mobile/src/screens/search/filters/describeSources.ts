import { SOURCE_LABELS, type Source } from '@tuckaway/contract';
import type { Glyph } from '../../../components/Icon';
import { sourceGlyphs } from '../../../components/sourceGlyphs';

const MAX_NAMED_SOURCES = 2;

/** The label is "TikTok", "TikTok, YouTube" or "3 sources". Only a single source has an icon. */
export function describeSources(sources: Source[]): {
  label: string;
  icon?: Glyph;
} {
  if (sources.length > MAX_NAMED_SOURCES)
    return { label: `${sources.length} sources` };
  const [first, second] = sources;
  return {
    label: sources.map(source => SOURCE_LABELS[source]).join(', '),
    icon: first && !second ? sourceGlyphs[first] : undefined,
  };
}
