import { SUMMARY_WORD_THRESHOLD } from '@tuckaway/contract';
import { findUser } from '../../account/queries';
import { isProUser } from '../../account/user';
import type { Database } from '../../db/database';
import type { Clock } from '../../time/clock';
import type { PipelineItem } from '../queries';
import { countWords } from './countWords';
import { setSummarizable, setSummary } from './queries';
import type { Summarizer } from './summarizer';

// Far more than the threshold's words take, and few enough to count on the event loop.
const MAX_COUNTED_LENGTH = 50_000;

export interface SummaryDependencies {
  database: Database;
  clock: Clock;
  summarizer: Summarizer;
}

function isLongText(text: string | null): text is string {
  return (
    text !== null &&
    countWords(text.slice(0, MAX_COUNTED_LENGTH)) > SUMMARY_WORD_THRESHOLD
  );
}

/** Marks a long text as summarizable, and summarizes it if the saver is Pro. */
export async function summarizeItem(
  { database, clock, summarizer }: SummaryDependencies,
  item: PipelineItem,
): Promise<void> {
  const text = [item.pageText, item.ocrText, item.body].find(isLongText);
  await setSummarizable(database, item.id, text !== undefined);
  if (!text) return;

  const creator = await findUser(database, item.creatorId);
  if (!creator || !isProUser(creator, clock.getCurrentTime())) return;
  const summary = await summarizer.summarizeArticle({
    title: item.title,
    text,
  });
  await setSummary(database, item.id, summary);
}
