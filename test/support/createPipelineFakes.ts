import type { ServiceOverrides } from '../../apps/server/src/services';
import { createFakeEmbedder } from '../fakes/createFakeEmbedder';
import { createFakeOcr } from '../fakes/createFakeOcr';

export function createPipelineFakes(): ServiceOverrides {
  return {
    ocr: createFakeOcr(),
    embedder: createFakeEmbedder(),
  };
}
