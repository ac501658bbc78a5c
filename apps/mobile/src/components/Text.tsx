import {
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../theme';

// At iOS's largest text size, a heading's words would otherwise be wider than the screen.
const MAX_SCALED_FONT_SIZE = 48;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_SCALED_FONT_SIZE / typography[variant].fontSize;
}

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export default function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
