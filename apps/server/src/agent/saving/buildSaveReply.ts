import { PLAN_LIMITS } from '@tuckaway/contract';
import type { Reply } from '../replies/replyQueue';
import { REPLY_TEXTS } from '../replies/replyTexts';
import type { SaveOutcome } from './saveDrafts';

export function isSaved({ type }: SaveOutcome): boolean {
  return type === 'created' || type === 'duplicate';
}

function describeIncompleteSave(outcomes: SaveOutcome[]): string {
  const savedCount = outcomes.filter(isSaved).length;
  const isOverQuota = outcomes.some(({ type }) => type === 'overQuota');
  const sentences = [
    isOverQuota && 'Monthly limit reached.',
    savedCount > 0 && `Saved ${savedCount} of ${outcomes.length}.`,
    isOverQuota &&
      `The free plan has ${PLAN_LIMITS.free.savesPerMonth} saves a month. Upgrade to Pro in the app for unlimited saves.`,
    outcomes.find(outcome => outcome.type === 'rejected')?.reason,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function buildSaveReply(outcomes: SaveOutcome[]): Reply {
  if (!outcomes.every(isSaved))
    return { type: 'text', text: describeIncompleteSave(outcomes) };

  const [firstCreated, ...otherCreated] = outcomes.filter(
    outcome => outcome.type === 'created',
  );
  if (!firstCreated) return { type: 'text', text: REPLY_TEXTS.alreadySaved };
  const savedItemId =
    otherCreated.length === 0 ? firstCreated.itemId : undefined;
  return { type: 'text', text: REPLY_TEXTS.saved, savedItemId };
}
