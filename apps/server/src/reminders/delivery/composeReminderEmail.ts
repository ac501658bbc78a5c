import {
  buildWebLink,
  formatReminderTitle,
  truncateText,
} from '@tuckaway/contract';
import { DateTime } from 'luxon';
import type { UserRecord } from '../../account/user';
import type { Email } from '../../email/emailSender';
import { renderTemplate } from '../../http/renderTemplate';
import type { DueReminder } from './queries';

const MAX_DESCRIPTION_LENGTH = 280;

export function composeReminderEmail(
  publicUrl: string,
  user: UserRecord,
  reminder: DueReminder,
): Omit<Email, 'to'> {
  const title = formatReminderTitle(reminder.itemTitle);
  // The non-ASCII quotes make Nodemailer encode the header, so a mail client
  // cannot decode a title of the form =?UTF-8?...?= as an encoded word.
  const subject = `Reminder: “${title}”`;
  const description = truncateText(
    reminder.itemDescription ?? '',
    MAX_DESCRIPTION_LENGTH,
  );
  const itemLink = buildWebLink(publicUrl, 'item', reminder.itemId);
  const reminderLink = buildWebLink(publicUrl, 'reminder', reminder.id);
  const originalLink = reminder.itemUrl;
  const localTime = DateTime.fromISO(reminder.fireAt, {
    zone: user.timezone,
    locale: 'en-US',
  });
  const notice = `You set this reminder for ${localTime.toFormat("cccc d LLLL 'at' h:mm a")}.`;

  const paragraphs = [
    subject,
    description,
    `Open in Tuckaway: ${itemLink}`,
    originalLink && `Open original: ${originalLink}`,
    `${notice}\nRemind me again: ${reminderLink}`,
  ];
  return {
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderTemplate('email/reminder', {
      subject,
      title,
      description,
      itemLink,
      originalLink,
      reminderLink,
      notice,
    }),
  };
}
