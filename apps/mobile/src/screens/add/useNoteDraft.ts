import { useEffect, useRef, useState } from 'react';
import { selectSession } from '../../session/session';
import {
  createChunkedStorage,
  type ChunkedStorage,
} from '../../store/chunkedStorage';
import { useAppSelector } from '../../store/hooks';

export interface NoteDraft {
  title: string;
  body: string;
}

export const EMPTY_DRAFT: NoteDraft = { title: '', body: '' };

export function hasDraftText({ title, body }: NoteDraft): boolean {
  return /\S/.test(title) || /\S/.test(body);
}

const openStorage = () => createChunkedStorage('noteDrafts');

export function deleteNoteDraft(userId: string): Promise<void> {
  return openStorage().removeItem(userId);
}

async function readDraft(
  storage: ChunkedStorage,
  userId: string,
): Promise<NoteDraft> {
  const json = await storage.getItem(userId);
  return json ? (JSON.parse(json) as NoteDraft) : EMPTY_DRAFT;
}

/**
 * Keeps one draft for each account, and writes it at every change. Like the
 * outbox, it is stored apart from the cache, so that it survives a 401.
 */
export function useNoteDraft() {
  const userId = useAppSelector(selectSession)?.userId;
  const [storage] = useState(openStorage);
  const [draft, setDraft] = useState<NoteDraft>();
  const [isStored, setIsStored] = useState(true);
  // A stored draft that could not be read must not be overwritten.
  const hasReadErrorRef = useRef(false);

  useEffect(() => {
    if (!userId) return;
    readDraft(storage, userId).then(setDraft, () => {
      hasReadErrorRef.current = true;
      setIsStored(false);
      setDraft(EMPTY_DRAFT);
    });
  }, [storage, userId]);

  function updateDraft(nextDraft: NoteDraft) {
    setDraft(nextDraft);
    if (!userId || hasReadErrorRef.current) return;
    const write = hasDraftText(nextDraft)
      ? storage.setItem(userId, JSON.stringify(nextDraft))
      : storage.removeItem(userId);
    write.then(
      () => setIsStored(true),
      () => setIsStored(false),
    );
  }

  return { draft, isStored, updateDraft };
}
