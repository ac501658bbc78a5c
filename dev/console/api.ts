import {
  isErrorResponse,
  type Channel,
  type LinkCodeResponse,
} from '@tuckaway/contract';
import axios, { isAxiosError } from 'axios';
import type { ConsoleState } from './consoleState';

export function describeError(error: unknown): string {
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return isErrorResponse(body)
    ? body.error.message
    : "The server can't be reached.";
}

export async function fetchConsoleState(): Promise<ConsoleState> {
  return (await axios.get<ConsoleState>('/dev/console-state')).data;
}

export async function createSessionToken(email: string): Promise<string> {
  return (await axios.post<{ token: string }>('/dev/sessions', { email })).data
    .token;
}

export async function sendMessage(
  channel: Channel,
  text: string,
  files: File[] = [],
): Promise<void> {
  const form = new FormData();
  form.append('text', text);
  for (const file of files) form.append('files', file);
  await axios.post(`/dev/chats/${channel}/messages`, form);
}

export async function sendButtonTap(
  messageId: number,
  data: string,
): Promise<void> {
  await axios.post('/dev/chats/telegram/button-taps', { messageId, data });
}

/** Does what a user does: gets a code from the API and sends it in the chat. */
export async function sendLinkCode(
  channel: Channel,
  email: string,
): Promise<void> {
  const headers = {
    Authorization: `Bearer ${await createSessionToken(email)}`,
  };
  const { data } = await axios.post<LinkCodeResponse>(
    '/v1/channel-link-codes',
    { channel },
    { headers },
  );
  await sendMessage(channel, data.code);
}
