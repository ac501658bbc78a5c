import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MarkdownView from '../../components/MarkdownView';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { splitMarkdownIntoBlocks } from '../../utils/splitMarkdownIntoBlocks';
import type { NoteDraft } from './useNoteDraft';

export default function NotePreview({ draft }: { draft: NoteDraft }) {
  const blocks = useMemo(
    () => splitMarkdownIntoBlocks(draft.body),
    [draft.body],
  );

  return (
    <FlashList
      data={blocks}
      renderItem={({ item: block }) => <MarkdownView markdown={block} />}
      ListHeaderComponent={
        draft.title ? (
          <Text role="heading" variant="title" style={styles.title}>
            {draft.title}
          </Text>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  title: { marginBottom: spacing.md },
});
