import type { Summarizer } from '../../apps/server/src/pipeline/summaries/summarizer';

export function createFakeSummarizer(): Summarizer {
  return {
    summarizeArticle: ({ title }) => Promise.resolve(`Summary of ${title}.`),
    close: () => Promise.resolve(),
  };
}
