import type { Item } from '@tuckaway/contract';
import Card from '../../components/Card';
import MarkdownView from '../../components/MarkdownView';
import Text from '../../components/Text';
import ReadAllButton from './ReadAllButton';
import { getFirstBlock } from './splitTextIntoBlocks';

interface Props {
  item: Item;
  title?: string;
}

export default function NoteCard({ item, title }: Props) {
  // A one-line note is also the item's title.
  if (!item.body || item.body === item.title) return null;

  const excerpt = getFirstBlock(item.body);
  return (
    <Card>
      {title ? (
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      ) : null}
      <MarkdownView markdown={excerpt} />
      {excerpt !== item.body && <ReadAllButton itemId={item.id} field="body" />}
    </Card>
  );
}
