import {
  isChatChannel,
  SOURCE_LABELS,
  type Channel,
  type ReminderChannel,
} from '@tuckaway/contract';
import { isProUser, type UserRecord } from '../account/user';
import type { Chat } from '../agent/channelAdapter';
import { assertChannelEnabled } from '../agent/enabledChannels';
import { listChannelStatuses } from '../agent/linking/linkQueries';
import { ApiError } from '../http/ApiError';
import { addDuration } from '../time/addDuration';
import type { ReminderDependencies } from './dependencies';
import type { Schedule } from './queries';
import type { ReminderRecord } from './reminderRecord';

const MAX_YEARS_AHEAD = 100;

export type Destination =
  { channel: 'push' } | { channel: 'email'; address: string } | Chat;

async function assertChatAvailable(
  { database, clock, channelAdapters }: ReminderDependencies,
  user: UserRecord,
  channel: Channel,
): Promise<void> {
  const label = SOURCE_LABELS[channel];
  if (!isProUser(user, clock.getCurrentTime()))
    throw new ApiError('pro_required', `${label} reminders come with Pro.`);

  assertChannelEnabled(channelAdapters, channel);
  const [status] = await listChannelStatuses(database, user.id, [channel]);
  if (status?.state !== 'connected')
    throw new ApiError(
      'invalid_request',
      `Connect ${label} in Settings first.`,
    );
}

export async function assertScheduleAllowed(
  dependencies: ReminderDependencies,
  user: UserRecord,
  { fireAt, channel }: Schedule,
): Promise<void> {
  const now = dependencies.clock.getCurrentTime();
  if (fireAt <= now)
    throw new ApiError('invalid_request', 'Pick a time in the future.');
  if (fireAt > addDuration(now, { years: MAX_YEARS_AHEAD })) {
    throw new ApiError(
      'invalid_request',
      `Pick a time within the next ${MAX_YEARS_AHEAD} years.`,
    );
  }
  if (channel === 'email' && !user.email)
    throw new ApiError('invalid_request', 'Your account has no email address.');
  if (isChatChannel(channel))
    await assertChatAvailable(dependencies, user, channel);
}

/** Returns where the reminder would go now. Without Pro or a reachable chat, that is push. */
export function selectDestination(
  { clock, channelAdapters }: ReminderDependencies,
  user: UserRecord,
  { channel, externalId }: ReminderRecord,
): Destination {
  if (channel === 'email' && user.email)
    return { channel, address: user.email };
  if (!isChatChannel(channel)) return { channel: 'push' };
  const isPro = isProUser(user, clock.getCurrentTime());
  return isPro && externalId && channelAdapters[channel]
    ? { channel, externalId }
    : { channel: 'push' };
}

/** The phone needs to know of a fallback in advance, because the server cannot wake it. */
export function predictDeliveryChannel(
  dependencies: ReminderDependencies,
  user: UserRecord,
  reminder: ReminderRecord,
): ReminderChannel {
  const { channel } = selectDestination(dependencies, user, reminder);
  const isProWhenDue =
    user.isProRenewing || isProUser(user, new Date(reminder.fireAt));
  return isChatChannel(channel) && !isProWhenDue ? 'push' : channel;
}
