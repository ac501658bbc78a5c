import type { ReminderChannel } from '@tuckaway/contract';
import { useAccount } from '../../api/account';
import { useListChannelsQuery } from '../../api/channels';

export interface ChannelOption {
  channel: ReminderChannel;
  requiresUpgrade: boolean;
}

/** Email appears only if the account has an address, and a chat only while it is linked. */
export function useChannelOptions(): ChannelOption[] {
  const user = useAccount().data;
  const isPro = user?.plan === 'pro';
  const freeChannels: ReminderChannel[] = user?.email
    ? ['push', 'email']
    : ['push'];
  const statuses = useListChannelsQuery(undefined).data?.channels ?? [];

  return [
    ...freeChannels.map(channel => ({ channel, requiresUpgrade: false })),
    ...statuses
      .filter(({ state }) => state === 'connected')
      .map(({ channel }) => ({ channel, requiresUpgrade: !isPro })),
  ];
}
