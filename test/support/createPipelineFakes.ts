import type { ServiceOverrides } from '../../apps/server/src/services';
import { createFakeEmbedder } from '../fakes/createFakeEmbedder';

export function createPipelineFakes(): ServiceOverrides {
  return {
    embedder: createFakeEmbedder(),
  };
}
