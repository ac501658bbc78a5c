import type { ClipPreview } from './storage';

export interface NoteEdit {
  itemId: string;
  preview: ClipPreview;
  body: string;
}

/** Work that must outlive the popup, which closes whenever it loses focus. */
export type WorkerMessage =
  | { type: 'savePage'; saveId: string }
  | { type: 'editNote'; edit: NoteEdit }
  | { type: 'retryEntry'; entryId: string }
  | { type: 'discardEntry'; entryId: string };

export interface WorkerReply {
  errorMessage?: string;
}

/** Resolves when the service worker has handled `message`. */
export async function sendToWorker(message: WorkerMessage): Promise<void> {
  const { errorMessage } = await chrome.runtime.sendMessage<
    WorkerMessage,
    WorkerReply
  >(message);
  if (errorMessage) throw new Error(errorMessage);
}

export function getNoteEntryId(itemId: string): string {
  return `note:${itemId}`;
}
