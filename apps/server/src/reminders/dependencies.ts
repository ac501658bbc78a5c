import type { ChannelAdapters, ChannelSender } from '../agent/enabledChannels';
import type { Database } from '../db/database';
import type { EmailSender } from '../email/emailSender';
import type { Logger } from '../logging/logger';
import type { PushSender } from '../push/pushSender';
import type { Clock } from '../time/clock';

export interface ReminderDependencies {
  database: Database;
  clock: Clock;
  channelAdapters: ChannelAdapters;
}

export interface DeliveryDependencies extends ReminderDependencies {
  config: { publicUrl: string };
  logger: Logger;
  channelSender: ChannelSender;
  emailSender: EmailSender;
  pushSender: PushSender;
}
