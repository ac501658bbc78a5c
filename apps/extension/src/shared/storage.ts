import type {
  BrowserSession,
  CreateItemRequest,
  CreateItemResponse,
  ItemSummary,
  RequestError,
} from '@tuckaway/contract';

/** What a card shows before the server has the item. */
export type ClipPreview = Pick<ItemSummary, 'kind' | 'title' | 'url'>;

type PairingState =
  | { status: 'unpaired' | 'revoked' }
  | { status: 'paired'; session: BrowserSession };

export type SaveState =
  | { status: 'unsupported'; message: string }
  | { status: 'pending' | 'discarded'; preview: ClipPreview }
  | ({ status: 'saved' } & CreateItemResponse);

export interface QueueEntry {
  id: string;
  /** An entry is sent only with a token of this user. */
  userId: string;
  type: 'page' | 'link' | 'image' | 'selection' | 'noteEdit';
  preview: ClipPreview;
  /** Why the last attempt failed. */
  error?: RequestError;
}

export interface EncodedImage {
  dataUrl: string;
  fileName: string;
}

export type QueuedRequest =
  | { type: 'createItem'; fields: CreateItemRequest; image?: EncodedImage }
  | { type: 'editNote'; itemId: string; body: string };

export interface StoredValue<Value> {
  read(): Promise<Value>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (value: Value) => void): () => void;
}

function defineStoredValue<Value>(
  area: chrome.storage.StorageArea,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  const applyDefault = (stored: unknown) => (stored ?? defaultValue) as Value;
  return {
    read: async () => applyDefault((await area.get(key))[key]),
    write: value => area.set({ [key]: value }),
    remove: () => area.remove(key),
    subscribe(listener) {
      function handleChanges(
        changes: Record<string, chrome.storage.StorageChange>,
      ) {
        const change = changes[key];
        if (change) listener(applyDefault(change.newValue));
      }
      area.onChanged.addListener(handleChanges);
      return () => area.onChanged.removeListener(handleChanges);
    },
  };
}

export const storedPairing = defineStoredValue<PairingState>(
  chrome.storage.local,
  'pairing',
  { status: 'unpaired' },
);

/** Oldest first. Only the service worker writes it. */
export const storedQueue = defineStoredValue<QueueEntry[]>(
  chrome.storage.local,
  'queue',
  [],
);

/** Each request has its own key, so that listing the queue reads no text or image. */
export function getStoredRequest(entryId: string) {
  return defineStoredValue<QueuedRequest | null>(
    chrome.storage.local,
    `request:${entryId}`,
    null,
  );
}

/** The save that the popup shows. Session storage is never written to disk. */
export const storedLatestSave = defineStoredValue<{
  saveId: string;
  state: SaveState;
} | null>(chrome.storage.session, 'latestSave', null);

export async function readSession(): Promise<BrowserSession | undefined> {
  const pairing = await storedPairing.read();
  return pairing.status === 'paired' ? pairing.session : undefined;
}
