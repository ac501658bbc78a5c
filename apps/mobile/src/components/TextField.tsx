import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../theme';
import Text from './Text';
import TextInput from './TextInput';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<
  ComponentProps<typeof TextInput>,
  'onFocus' | 'onBlur'
> {
  label: string;
  error?: string | null;
  hint?: string;
  trailing?: ReactNode;
  /** A multiline field that takes its parent's free height and scrolls its text. */
  isTextArea?: boolean;
}

export default function TextField({
  label,
  error,
  hint,
  trailing,
  isTextArea = false,
  style,
  ...inputProps
}: Props) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, isTextArea && styles.textAreaField]}>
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
          isTextArea ? styles.textAreaField : styles.lineFrame,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        <TextInput
          aria-label={label}
          multiline={isTextArea}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isTextArea ? styles.textArea : styles.line,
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
    textAreaField: { flexGrow: 1 },
    lineFrame: { flexDirection: 'row', alignItems: 'center' },
    frame: {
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
      minHeight: MIN_TOUCH_TARGET + spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    line: { flex: 1 },
    // Without a height it would grow with its text, and take the cursor under the keyboard.
    textArea: { flexGrow: 1, height: 120 },
  });
