import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useColors, type Tint } from '../theme';
import type { Glyph } from './Icon';

export interface TileAppearance {
  icon: Glyph;
  /** Omitted: the primary container colors. */
  tint?: Tint;
}

interface Props extends TileAppearance {
  size?: number;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export default function IconTile({
  icon: GlyphComponent,
  tint,
  size = 40,
  iconSize = size / 2,
  style,
}: Props) {
  const colors = useColors();
  const tileColors = tint
    ? colors.tints[tint]
    : { fill: colors.primaryContainer, icon: colors.onPrimaryContainer };

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tileColors.fill },
        style,
      ]}
    >
      <GlyphComponent size={iconSize} color={tileColors.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
});
