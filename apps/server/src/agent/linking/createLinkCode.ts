import {
  LINK_CODE_LIFETIME_MINUTES,
  SOURCE_LABELS,
  type Channel,
  type LinkCodeResponse,
} from '@tuckaway/contract';
import { generateOneTimeCode, hashOneTimeCode } from '../../crypto/oneTimeCode';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';
import type { Logger } from '../../logging/logger';
import { addDuration } from '../../time/addDuration';
import type { Clock } from '../../time/clock';
import {
  assertChannelEnabled,
  getChannelAdapter,
  type ChannelAdapters,
} from '../enabledChannels';
import { insertLinkCode } from './codeQueries';

const CODE_CREATION_LIMIT: RateLimit = {
  name: 'link_code_creation',
  maxCount: 30,
  windowMinutes: 10,
};

export interface LinkCodeDependencies {
  config: { encryptionKey: Buffer };
  database: Database;
  clock: Clock;
  logger: Logger;
  channelAdapters: ChannelAdapters;
}

async function getChatUrl(
  { channelAdapters, logger }: LinkCodeDependencies,
  channel: Channel,
  code: string,
): Promise<string> {
  try {
    return await getChannelAdapter(channelAdapters, channel).getChatUrl(code);
  } catch (error) {
    logger.error({ err: error, channel }, 'Chat URL lookup failed');
    throw new ApiError(
      'service_unavailable',
      `${SOURCE_LABELS[channel]} can't be reached right now. Try again in a moment.`,
    );
  }
}

export async function createLinkCode(
  dependencies: LinkCodeDependencies,
  { userId, channel }: { userId: string; channel: Channel },
): Promise<LinkCodeResponse> {
  const { config, database, clock, channelAdapters } = dependencies;
  assertChannelEnabled(channelAdapters, channel);
  await enforceRateLimit(dependencies, CODE_CREATION_LIMIT, userId);

  const code = generateOneTimeCode();
  const chatUrl = await getChatUrl(dependencies, channel, code);
  const codeHash = hashOneTimeCode(config.encryptionKey, code);
  const expiresAt = addDuration(clock.getCurrentTime(), {
    minutes: LINK_CODE_LIFETIME_MINUTES,
  }).toISOString();
  await insertLinkCode(database, { codeHash, userId, channel, expiresAt });
  return { code, expiresAt, chatUrl };
}
