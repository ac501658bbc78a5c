import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import CardList from '../../components/CardList';
import MarkdownView from '../../components/MarkdownView';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Text from '../../components/Text';
import { useItem } from '../../items/useItem';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { splitMarkdownIntoBlocks } from '../../utils/splitMarkdownIntoBlocks';
import { splitTextIntoBlocks } from '../../utils/splitTextIntoBlocks';
import { TEXT_FIELD_LABELS } from './describeItem';

function splitIntoParagraphs(text: string): string[] {
  return text
    .split(/\n{2,}/)
    .flatMap(paragraph => splitTextIntoBlocks(paragraph));
}

export default function ReaderScreen({ route }: RootScreenProps<'Reader'>) {
  const { itemId, field } = route.params;
  const query = useItem(itemId);
  const text = query.data?.[field] ?? '';
  const isMarkdown = field === 'body';
  const blocks = useMemo(
    () =>
      isMarkdown ? splitMarkdownIntoBlocks(text) : splitIntoParagraphs(text),
    [isMarkdown, text],
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={TEXT_FIELD_LABELS[field]} />}
    >
      <CardList
        data={blocks}
        renderItem={({ item: block }) =>
          isMarkdown ? (
            <MarkdownView markdown={block} />
          ) : (
            <Text selectable style={styles.paragraph}>
              {block.trim()}
            </Text>
          )
        }
        header={
          query.data && (
            <Text role="heading" variant="title" style={styles.paragraph}>
              {query.data.title}
            </Text>
          )
        }
        empty={<QueryFallback query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.xs },
});
