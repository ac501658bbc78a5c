import { buildWebLink } from '@tuckaway/contract';
import { InlineKeyboard } from 'grammy';
import type { ItemCard, MoveTarget } from '../replies/itemCard';
import { formatCallbackData } from './callbackData';

const MOVE_TARGET_COLUMN_COUNT = 2;

function renderText({
  title,
  categoryName,
  status,
  moveTargets,
}: ItemCard): string {
  const paragraphs = [
    categoryName ? `Saved to ${categoryName}\n${title}` : `Saved\n${title}`,
  ];
  if (status === 'failed')
    paragraphs.push("I couldn't read it. Open it in Tuckaway to retry.");
  if (moveTargets) paragraphs.push('Move it to:');
  return paragraphs.join('\n\n');
}

function renderMoveButtons(
  itemId: string,
  moveTargets: MoveTarget[],
): InlineKeyboard {
  const buttons = moveTargets.map(({ categoryId, label }) =>
    InlineKeyboard.text(
      label,
      formatCallbackData({ type: 'move', itemId, categoryId }),
    ),
  );
  buttons.push(
    InlineKeyboard.text(
      '‹ Back',
      formatCallbackData({ type: 'cancelMove', itemId }),
    ),
  );
  return InlineKeyboard.from([buttons]).toFlowed(MOVE_TARGET_COLUMN_COUNT);
}

function renderActionButtons(
  { id: itemId, liked }: ItemCard,
  publicUrl: string,
): InlineKeyboard {
  return new InlineKeyboard()
    .text(
      liked ? '♥ Liked' : 'Like',
      formatCallbackData({ type: liked ? 'unlike' : 'like', itemId }),
    )
    .text('Move', formatCallbackData({ type: 'listCategories', itemId }))
    .url('Open', buildWebLink(publicUrl, 'item', itemId));
}

export function renderItemCard(
  card: ItemCard,
  publicUrl: string,
): { text: string; keyboard: InlineKeyboard } {
  return {
    text: renderText(card),
    keyboard: card.moveTargets
      ? renderMoveButtons(card.id, card.moveTargets)
      : renderActionButtons(card, publicUrl),
  };
}
