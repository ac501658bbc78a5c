import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import MarkdownView from '../../components/MarkdownView';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { splitTextIntoBlocks } from '../../utils/splitTextIntoBlocks';
import type { NoteDraft } from './useNoteDraft';

/** A split can fall inside a list or a code block, so only very long notes are split. */
const MAX_BLOCK_LENGTH = 20_000;

export default function NotePreview({ draft }: { draft: NoteDraft }) {
  return (
    <FlashList
      data={splitTextIntoBlocks(draft.body, MAX_BLOCK_LENGTH)}
      renderItem={({ item: block }) => <MarkdownView markdown={block} />}
      ListHeaderComponent={
        draft.title ? (
          <Text role="heading" variant="heading" style={styles.title}>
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
