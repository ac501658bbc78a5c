import {
  buildReminderNotification,
  buildWebLink,
  formatReminderTitle,
} from '@tuckaway/contract';
import type { UserRecord } from '../../account/user';
import { getChannelAdapter } from '../../agent/enabledChannels';
import type { DeliveryDependencies } from '../dependencies';
import type { Destination } from '../reminderRules';
import { composeReminderEmail } from './composeReminderEmail';
import type { DueReminder } from './queries';

export interface Delivery {
  user: UserRecord;
  reminder: DueReminder;
  destination: Destination;
}

/** Makes one attempt. */
export async function sendReminder(
  dependencies: DeliveryDependencies,
  { user, reminder, destination }: Delivery,
): Promise<{ messageId?: string }> {
  const { pushSender, emailSender, channelSender } = dependencies;
  const { publicUrl } = dependencies.config;
  const itemTitle = formatReminderTitle(reminder.itemTitle);
  const itemLink = buildWebLink(publicUrl, 'item', reminder.itemId);

  switch (destination.channel) {
    case 'push': {
      const { title, body, deepLink } = buildReminderNotification(
        reminder,
        itemTitle,
      );
      return pushSender.send(user.id, title, body, deepLink);
    }
    case 'email':
      await emailSender.send({
        to: destination.address,
        ...composeReminderEmail(publicUrl, user, reminder),
      });
      return {};
    case 'telegram': {
      const text = `Reminder: ${itemTitle}\n${itemLink}`;
      return channelSender.reply('telegram', destination.externalId, text);
    }
    case 'whatsapp':
      return getChannelAdapter(
        dependencies.channelAdapters,
        'whatsapp',
      ).sendReminderTemplate(destination.externalId, { itemTitle, itemLink });
  }
}
