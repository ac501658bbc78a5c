import type { Item } from '@tuckaway/contract';
import Card from '../../components/Card';
import MarkdownView from '../../components/MarkdownView';
import Text from '../../components/Text';
import { getFirstBlock } from '../../utils/splitTextIntoBlocks';
import ReadAllButton from './ReadAllButton';

/** An item saved without a title has its body's first line as one. */
function getBodyWithoutTitle({ body, title }: Item): string {
  if (!body) return '';
  const [firstLine = ''] = body.split('\n', 1);
  const isTitle = firstLine.replace(/^#+ /, '').trim() === title;
  return isTitle ? body.slice(firstLine.length).trim() : body;
}

export default function NoteCard({ item }: { item: Item }) {
  const body = getBodyWithoutTitle(item);
  if (!body) return null;

  const excerpt = getFirstBlock(body);
  return (
    <Card>
      {item.kind !== 'note' && (
        <Text role="heading" variant="bodyStrong">
          Note
        </Text>
      )}
      <MarkdownView markdown={excerpt} />
      {excerpt !== body && <ReadAllButton itemId={item.id} field="body" />}
    </Card>
  );
}
