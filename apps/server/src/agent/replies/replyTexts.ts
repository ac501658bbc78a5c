import {
  LINK_CODE_LIFETIME_MINUTES,
  MAX_QUERY_LENGTH,
  PLAN_LIMITS,
} from '@tuckaway/contract';

const LINK_SCREEN = 'Tuckaway, under Settings > Save from chat';
const SUPPORTED_CONTENT =
  'I can save links, text, photos, screenshots and documents';
const FIND_EXAMPLE = '/find pasta from last week';

export const REPLY_TEXTS = {
  saved: 'Saved',
  alreadySaved: 'Already saved',
  help: [
    'Send or forward me a link, a note, a photo, a screenshot or a document. I save it to Tuckaway and sort it for you.',
    `To find something again, describe it:\n${FIND_EXAMPLE}`,
    `Each save or search counts as one message: ${PLAN_LIMITS.free.agentMessagesPerDay} a day for free, ${PLAN_LIMITS.pro.agentMessagesPerDay} with Pro. You can disconnect this chat in ${LINK_SCREEN}.`,
  ].join('\n\n'),
  linkPrompt: `${SUPPORTED_CONTENT} for you once this chat is connected. Get your code in ${LINK_SCREEN}, and send it here.`,
  unsupportedContent: `I can't save that kind of message. ${SUPPORTED_CONTENT}.`,
  emptyFile: "I can't save an empty file.",
  freeDailyLimit: `Daily limit reached. The free plan has ${PLAN_LIMITS.free.agentMessagesPerDay} chat messages a day. Send that again tomorrow, use the app, or upgrade to Pro.`,
  proDailyLimit: `Daily limit reached. Pro has ${PLAN_LIMITS.pro.agentMessagesPerDay} chat messages a day. Send that again tomorrow, or use the app.`,
  findUsage: `Tell me what to look for, like this:\n${FIND_EXAMPLE}`,
  queryTooLong: `That search is too long. Use at most ${MAX_QUERY_LENGTH} characters.`,
  noResults: 'Nothing matched. Try describing it differently.',
  tapFromUnlinkedChat: "This chat isn't connected to Tuckaway any more.",
  unknownButton: "This button doesn't work any more.",
  internalError:
    "Something went wrong on our side, and I couldn't handle your message. Please send it again.",
};

export const LINK_REPLY_TEXTS = {
  linked:
    "Connected. Send or forward me a link, a note, a photo or a document, and I'll save it. Send /help to see what else I can do.",
  alreadyLinked: 'That code has already been used, and this chat is connected.',
  wrongCode: `That code isn't right. Check your code in ${LINK_SCREEN}, and send it again.`,
  wrongChannel: `That code is for a different chat app. Get a code for this one in ${LINK_SCREEN}.`,
  expiredCode: `That code has expired. A code lasts ${LINK_CODE_LIFETIME_MINUTES} minutes. Get a new one in ${LINK_SCREEN}.`,
  usedCode: `That code has already been used. Get a new one in ${LINK_SCREEN}.`,
  linkedToOtherAccount: `This chat belongs to another account. Disconnect it from that account in ${LINK_SCREEN}, then send your code again.`,
  tooManyAttempts: 'Too many tries. Wait 10 minutes, then send a new code.',
};

export function describeFileSizeLimit(maxMegabytes: number): string {
  return `That file is too large. ${SUPPORTED_CONTENT} up to ${maxMegabytes} MB.`;
}
