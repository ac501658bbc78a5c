import {
  deriveTitle,
  UNKNOWN_ERROR,
  type BrowserSession,
} from '@tuckaway/contract';
import { openPopup } from '../shared/popupView';
import {
  readSession,
  storedLatestSave,
  type ClipPreview,
  type QueueEntry,
} from '../shared/storage';
import { UnsupportedClipError, type Clip } from './clips';
import { listEntries } from './queueStore';
import { discardEntry, sendNewEntry } from './sendQueue';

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

async function sendClip(
  clip: Clip,
  { saveId, session }: { saveId: string; session: BrowserSession },
): Promise<void> {
  const preview = describeClip(clip);
  const entry = {
    id: saveId,
    userId: session.userId,
    type: clip.type,
    preview,
  };
  await Promise.all([
    storedLatestSave.write({ saveId, state: { status: 'pending', preview } }),
    sendNewEntry(session.token, entry, {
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
  await discardSupersededEntries(entry);
}

/** Reports to the popup through `storedLatestSave`. Without a session, `createClip` is not called. */
export async function saveClip(
  saveId: string,
  createClip: () => Clip | Promise<Clip>,
): Promise<void> {
  const session = await readSession();
  if (!session) return;

  try {
    await sendClip(await createClip(), { saveId, session });
  } catch (error) {
    const isUnsupported = error instanceof UnsupportedClipError;
    const message = isUnsupported ? error.message : UNKNOWN_ERROR.message;
    await storedLatestSave.write({
      saveId,
      state: { status: 'unsupported', message },
    });
    if (!isUnsupported) throw error;
  }
}

export async function saveAndShowClip(
  createClip: () => Clip | Promise<Clip>,
): Promise<void> {
  const saveId = crypto.randomUUID();
  await Promise.all([
    saveClip(saveId, createClip),
    openPopup({ name: 'save', saveId }),
  ]);
}
