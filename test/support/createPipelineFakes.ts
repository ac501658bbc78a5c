import type { ServiceOverrides } from '../../apps/server/src/services';
import { createFakeClassifier } from '../fakes/createFakeClassifier';
import { createFakeEmbedder } from '../fakes/createFakeEmbedder';
import { createFakeOcr } from '../fakes/createFakeOcr';
import { createFakeSummarizer } from '../fakes/createFakeSummarizer';
import { createFakeTagger } from '../fakes/createFakeTagger';

export function createPipelineFakes(): ServiceOverrides {
  return {
    ocr: createFakeOcr(),
    embedder: createFakeEmbedder(),
    tagger: createFakeTagger(),
    classifier: createFakeClassifier(),
    summarizer: createFakeSummarizer(),
  };
}
