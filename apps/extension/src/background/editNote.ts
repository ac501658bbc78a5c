import { getNoteEntryId, type NoteEdit } from '../shared/messages';
import { readSession } from '../shared/storage';
import { withEntryLock, writeEntry } from './queueStore';
import { sendEntry } from './sendQueue';

const DEBOUNCE_MS = 600;

let sendTimer: ReturnType<typeof setTimeout> | undefined;

/** Queues every keystroke at once, and sends the note when typing pauses. */
export async function editNote({
  itemId,
  preview,
  body,
}: NoteEdit): Promise<void> {
  const session = await readSession();
  if (!session) return;

  const id = getNoteEntryId(itemId);
  await withEntryLock(id, () =>
    writeEntry(
      { id, userId: session.userId, type: 'noteEdit', preview },
      { type: 'editNote', itemId, body },
    ),
  );
  clearTimeout(sendTimer);
  sendTimer = setTimeout(() => void sendEntry(id), DEBOUNCE_MS);
}
