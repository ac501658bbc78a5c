import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../theme';

export interface GlyphProps {
  size: number;
  color: string;
  fill?: string;
}

/** A Lucide icon, or a mark from `brandGlyphs`. */
export type Glyph = ComponentType<GlyphProps>;

interface Props {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the enclosing control carries the accessible name. */
export default function Icon({
  icon: GlyphComponent,
  size = 24,
  color = 'text',
  isFilled = false,
}: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
