import type { ItemSummary, Snippet, SnippetField } from '@tuckaway/contract';
import { memo } from 'react';
import ItemRow from '../../components/ItemRow';
import Text from '../../components/Text';
import HighlightedText from './HighlightedText';

const FIELD_LABELS: Record<Exclude<SnippetField, 'title'>, string> = {
  tags: 'In the tags',
  body: 'In the note',
  pageText: 'On the page',
  ocrText: 'Text in image',
  fileName: 'In the file name',
  url: 'In the link',
};

interface Props {
  item: ItemSummary;
  snippet: Snippet | null;
  onPress: (item: ItemSummary) => void;
}

/** A match in the title needs no label, and a match by meaning has no location. */
function getMatchLocation(
  item: ItemSummary,
  { field, highlights }: Snippet,
): string | undefined {
  if (field === 'title' || highlights.length === 0) return undefined;
  const isDocumentText =
    item.kind === 'document' && (field === 'pageText' || field === 'ocrText');
  return isDocumentText ? 'In the document' : FIELD_LABELS[field];
}

function ResultRow({ item, snippet, onPress }: Props) {
  if (!snippet) return <ItemRow item={item} onPress={onPress} />;

  const highlightedText = <HighlightedText snippet={snippet} />;
  const caption = getMatchLocation(item, snippet);
  if (snippet.text === item.title) {
    return (
      <ItemRow
        item={item}
        title={highlightedText}
        caption={caption}
        onPress={onPress}
      />
    );
  }

  return (
    <ItemRow
      item={item}
      snippet={
        <Text variant="secondary" color="textMuted" numberOfLines={3}>
          {highlightedText}
        </Text>
      }
      caption={caption}
      onPress={onPress}
    />
  );
}

export default memo(ResultRow);
