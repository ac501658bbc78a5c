import type { Response } from 'express';
import { createTranscript } from './createTranscript';

/** Both providers' limit on the text of one message. */
export const MAX_MESSAGE_LENGTH = 4096;

interface ErrorResponse {
  status: number;
  body: unknown;
}

/** What the fake provider APIs share with the console, the tests and the benchmark. */
export function createProviderState() {
  return {
    transcript: createTranscript(),
    /** The files that users have sent, by media id. */
    files: new Map<string, Pick<File, 'type' | 'size' | 'arrayBuffer'>>(),
    /** The sender of each Telegram button tap that awaits its answer, by tap id. */
    unansweredTaps: new Map<string, string>(),
    /** By recipient: each attempt to send a message gets the next of these responses. */
    queuedErrors: new Map<string, ErrorResponse[]>(),
  };
}

export type ProviderState = ReturnType<typeof createProviderState>;

/** Returns false, and sends nothing, if no error is queued for `externalId`. */
export function trySendQueuedError(
  { queuedErrors }: ProviderState,
  externalId: string,
  response: Response,
): boolean {
  const error = queuedErrors.get(externalId)?.shift();
  if (error) response.status(error.status).json(error.body);
  return error !== undefined;
}

export async function sendFileContent(
  { files }: ProviderState,
  mediaId: string,
  response: Response,
): Promise<void> {
  const file = files.get(mediaId);
  if (file) response.send(Buffer.from(await file.arrayBuffer()));
  else response.sendStatus(404);
}
