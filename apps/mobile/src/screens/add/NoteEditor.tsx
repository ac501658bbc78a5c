import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import TextInput, { type TextInputHandle } from '../../components/TextInput';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import type { NoteDraft } from './useNoteDraft';

interface Props {
  draft: NoteDraft;
  onChange: (draft: NoteDraft) => void;
}

export default function NoteEditor({ draft, onChange }: Props) {
  const bodyRef = useRef<TextInputHandle>(null);

  return (
    <>
      <TextInput
        variant="heading"
        aria-label="Title"
        placeholder="Title"
        value={draft.title}
        onChangeText={title => onChange({ ...draft, title })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        style={styles.title}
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
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  body: { flex: 1, padding: spacing.lg, paddingTop: 0 },
});
