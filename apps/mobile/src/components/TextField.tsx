import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
  useColors,
  useStyles,
  type Palette,
} from '../theme';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  ...inputProps
}: Props) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="label"
        color="textMuted"
        style={styles.caption}
      >
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text
          role="alert"
          variant="secondary"
          color="error"
          style={styles.caption}
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    caption: { paddingHorizontal: spacing.xs },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.error, outlineColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_TARGET + spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 140, textAlignVertical: 'top' },
  });
