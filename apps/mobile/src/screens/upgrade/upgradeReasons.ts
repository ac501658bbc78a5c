import { PLAN_LIMITS } from '@tuckaway/contract';
import type { UpgradeReason } from '../../navigation/types';

const { free, pro } = PLAN_LIMITS;

export const UPGRADE_REASONS: Record<
  UpgradeReason,
  { title: string; message: string }
> = {
  saveLimit: {
    title: 'Monthly limit reached',
    message: `You've used your ${free.savesPerMonth} free saves this month. With Pro, you can save as much as you like.`,
  },
  importLimit: {
    title: 'Room for all your bookmarks',
    message: `The free plan has ${free.savesPerMonth} saves a month, imported ones included. With Pro, you can bring in everything.`,
  },
  categoryLimit: {
    title: 'Room for more categories',
    message: `The free plan has ${free.categoriesPerSpace} categories. Pro has ${pro.categoriesPerSpace}.`,
  },
  subcategoryLimit: {
    title: 'Room for more sub-categories',
    message: `The free plan has ${free.subcategoriesPerCategory} sub-categories in each category. Pro has ${pro.subcategoriesPerCategory}.`,
  },
  agentLimit: {
    title: 'Save more from chat',
    message: `The free plan has ${free.agentMessagesPerDay} chat messages a day. Pro has ${pro.agentMessagesPerDay}.`,
  },
  summary: {
    title: 'Summaries come with Pro',
    message:
      "Get long articles in a few sentences, including those you've already saved.",
  },
  chatReminder: {
    title: 'Reminders in your chats',
    message: 'With Pro, reminders can reach you on WhatsApp and Telegram.',
  },
};
