import type { ComponentPropsWithRef } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
} from 'react-native';
import { typography, useColors, type TextVariant } from '../theme';
import { getMaxFontScale } from './Text';

// iOS has no cursorColor, and Android would fill selected text with an opaque selectionColor.
const CURSOR_COLOR_PROP =
  Platform.OS === 'ios' ? 'selectionColor' : 'cursorColor';

export type TextInputHandle = NativeTextInput;

interface Props extends ComponentPropsWithRef<typeof NativeTextInput> {
  variant?: TextVariant;
}

/** An input without a frame or a visible label. A form uses `TextField`. */
export default function TextInput({
  variant = 'body',
  style,
  ...inputProps
}: Props) {
  const colors = useColors();
  const { fontSize, fontWeight, lineHeight } = typography[variant];

  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      {...{ [CURSOR_COLOR_PROP]: colors.primary }}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        { fontSize, fontWeight, color: colors.text },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
