import { useCallback, useEffect, useRef, useState } from 'react';
import { selectSession } from '../session/session';
import { createChunkedStorage } from '../store/chunkedStorage';
import { useAppSelector } from '../store/hooks';

const openStorage = () => createChunkedStorage('drafts');

export async function deleteDrafts(userId: string): Promise<void> {
  const storage = openStorage();
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(`${userId}/`)) await storage.removeItem(key);
  }
}

interface StoredDraft<Draft> {
  /** The draft on disk at mount: `undefined` while it loads, `null` when there is none. */
  initialDraft: Draft | null | undefined;
  /** False when the latest draft could not be written. */
  isStored: boolean;
  /** `null` deletes the draft. */
  writeDraft: (draft: Draft | null) => void;
}

/**
 * Keeps one draft for each account and `name`. Like the outbox, drafts are
 * stored apart from the cache, so that they survive a 401.
 */
export function useStoredDraft<Draft>(name: string): StoredDraft<Draft> {
  const userId = useAppSelector(selectSession)?.userId;
  const key = userId && `${userId}/${name}`;
  const [storage] = useState(openStorage);
  const [initialDraft, setInitialDraft] = useState<Draft | null>();
  const [isStored, setIsStored] = useState(true);
  // A stored draft that could not be read must not be overwritten.
  const hasReadErrorRef = useRef(false);

  useEffect(() => {
    if (!key) return;
    storage
      .getItem(key)
      .then(json => setInitialDraft(json ? (JSON.parse(json) as Draft) : null))
      .catch(() => {
        hasReadErrorRef.current = true;
        setIsStored(false);
        setInitialDraft(null);
      });
  }, [storage, key]);

  const writeDraft = useCallback(
    (draft: Draft | null) => {
      if (!key || hasReadErrorRef.current) return;
      const write = draft
        ? storage.setItem(key, JSON.stringify(draft))
        : storage.removeItem(key);
      write.then(
        () => setIsStored(true),
        () => setIsStored(false),
      );
    },
    [storage, key],
  );

  return { initialDraft, isStored, writeDraft };
}
