import {
  CHANNELS,
  channelSchema,
  createLinkCodeRequestSchema,
  type ChannelListResponse,
} from '@tuckaway/contract';
import { Router } from 'express';
import { getSession } from '../../auth/authenticate';
import { createLinkCode, type LinkCodeDependencies } from './createLinkCode';
import { deleteChannelLink, listChannelStatuses } from './linkQueries';

export function createChannelRouter(
  dependencies: LinkCodeDependencies,
): Router {
  const { database, channelAdapters } = dependencies;
  const enabledChannels = CHANNELS.filter(channel => channelAdapters[channel]);
  const router = Router();

  router.get('/channels', async (request, response) => {
    const channels = await listChannelStatuses(
      database,
      getSession(request).user.id,
      enabledChannels,
    );
    response.json({ channels } satisfies ChannelListResponse);
  });

  router.post('/channel-link-codes', async (request, response) => {
    const userId = getSession(request).user.id;
    const { channel } = createLinkCodeRequestSchema.parse(request.body);
    response
      .status(201)
      .json(await createLinkCode(dependencies, { userId, channel }));
  });

  router.delete('/channels/:channel', async (request, response) => {
    const channel = channelSchema.parse(request.params.channel);
    await deleteChannelLink(database, getSession(request).user.id, channel);
    response.status(204).end();
  });

  return router;
}
