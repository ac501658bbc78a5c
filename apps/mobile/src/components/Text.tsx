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
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
