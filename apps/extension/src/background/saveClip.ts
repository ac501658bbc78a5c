import { deriveTitle } from '@tuckaway/contract';
import {
  readSession,
  storedLatestSave,
  type ClipPreview,
  type QueueEntry,
} from '../shared/storage';
import { UnsupportedClipError, type Clip } from './clips';
import { addEntry, listEntries } from './queueStore';
import { discardEntry, sendEntry } from './sendQueue';

function describeClip({ fields, image }: Clip): ClipPreview {
  return {
    kind: fields.kind,
    title:
      fields.title ?? deriveTitle({ ...fields, fileName: image?.fileName }),
    url: fields.url ?? null,
  };
}

/** Every opening of the popup clips the page, so a new clip replaces an unsent one. */
async function discardSupersededEntries({
  id,
  type,
  preview,
}: QueueEntry): Promise<void> {
  if (preview.kind !== 'link') return;
  for (const entry of await listEntries()) {
    if (
      entry.id !== id &&
      entry.type === type &&
      entry.preview.url === preview.url
    ) {
      await discardEntry(entry.id);
    }
  }
}

async function enqueueClip(
  clip: Clip,
  { saveId, userId }: { saveId: string; userId: string },
): Promise<QueueEntry> {
  const entry = {
    id: saveId,
    userId,
    type: clip.type,
    preview: describeClip(clip),
  };
  await Promise.all([
    storedLatestSave.write({
      saveId,
      state: { status: 'pending', preview: entry.preview },
    }),
    addEntry(entry, {
      type: 'createItem',
      fields: {
        ...clip.fields,
        id: saveId,
        savedVia: 'extension',
        savedAt: new Date().toISOString(),
      },
      image: clip.image,
    }),
  ]);
  return entry;
}

/**
 * Queues a clip before sending it, so that it survives the service worker, and
 * reports to the popup through `storedLatestSave`. Unpaired, it reads nothing.
 */
export async function saveClip(
  saveId: string,
  createClip: () => Clip | Promise<Clip>,
): Promise<void> {
  const session = await readSession();
  if (!session) return;

  try {
    const entry = await enqueueClip(await createClip(), {
      saveId,
      userId: session.userId,
    });
    await Promise.all([sendEntry(saveId), discardSupersededEntries(entry)]);
  } catch (error) {
    const isUnsupported = error instanceof UnsupportedClipError;
    const message = isUnsupported
      ? error.message
      : 'Something went wrong. Try again.';
    await storedLatestSave.write({
      saveId,
      state: { status: 'unsupported', message },
    });
    if (!isUnsupported) throw error;
  }
}
