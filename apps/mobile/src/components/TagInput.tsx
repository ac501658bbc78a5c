import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import IconButton from './IconButton';
import TagButton from './TagButton';
import TextField from './TextField';

interface Props {
  tags: string[];
  draft: string;
  error?: string;
  onChangeDraft: (draft: string) => void;
  onSubmitDraft: () => void;
  onRemoveTag: (tag: string) => void;
}

export default function TagInput({
  tags,
  draft,
  error,
  onChangeDraft,
  onSubmitDraft,
  onRemoveTag,
}: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.tags}>
        {tags.map(tag => (
          <TagButton
            key={tag}
            label={tag}
            trailingIcon={X}
            accessibilityLabel={`Remove tag ${tag}`}
            onPress={() => onRemoveTag(tag)}
          />
        ))}
      </View>
      <TextField
        label="New tag"
        hint="Separate several tags with commas."
        value={draft}
        error={error}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChangeDraft}
        onSubmitEditing={onSubmitDraft}
        trailing={
          <IconButton
            icon={Plus}
            label="Add tag"
            color="primary"
            isDisabled={draft.trim() === ''}
            onPress={onSubmitDraft}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
