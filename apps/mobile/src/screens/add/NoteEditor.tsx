import { useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  spacing,
  typography,
  useColors,
  useStyles,
  type Palette,
} from '../../theme';
import type { NoteDraft } from './useNoteDraft';

interface Props {
  draft: NoteDraft;
  onChange: (draft: NoteDraft) => void;
}

export default function NoteEditor({ draft, onChange }: Props) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const bodyRef = useRef<TextInput>(null);
  const colorProps = {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
  };

  return (
    <>
      <TextInput
        aria-label="Title"
        placeholder="Title"
        value={draft.title}
        onChangeText={title => onChange({ ...draft, title })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        style={[styles.input, styles.title]}
        {...colorProps}
      />
      <TextInput
        ref={bodyRef}
        aria-label="Note text"
        placeholder={
          'Write it down. Markdown works:\n# heading, - list, **bold**'
        }
        value={draft.body}
        onChangeText={body => onChange({ ...draft, body })}
        autoFocus
        multiline
        style={[styles.input, styles.body]}
        {...colorProps}
      />
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    input: {
      paddingHorizontal: spacing.lg,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
    },
    title: {
      minHeight: MIN_TOUCH_TARGET,
      paddingTop: spacing.lg,
      paddingBottom: spacing.md,
      fontSize: typography.heading.fontSize,
      fontWeight: typography.heading.fontWeight,
    },
    body: {
      ...typography.body,
      flex: 1,
      paddingTop: 0,
      paddingBottom: spacing.lg,
      textAlignVertical: 'top',
    },
  });
