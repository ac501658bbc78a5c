import type { ReminderChannel } from '@tuckaway/contract';
import { useAccount } from '../../api/account';
import { useListChannelsQuery } from '../../api/channels';

export interface ChannelOption {
  channel: ReminderChannel;
  requiresUpgrade: boolean;
}

/** A chat channel appears only while it is linked. */
export function useChannelOptions(): ChannelOption[] {
  const isPro = useAccount().data?.plan === 'pro';
  const statuses = useListChannelsQuery(undefined).data?.channels ?? [];

  return [
    { channel: 'push', requiresUpgrade: false },
    { channel: 'email', requiresUpgrade: false },
    ...statuses
      .filter(({ state }) => state === 'connected')
      .map(({ channel }) => ({ channel, requiresUpgrade: !isPro })),
  ];
}
