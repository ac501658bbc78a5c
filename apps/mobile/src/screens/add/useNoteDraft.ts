import { useState } from 'react';
import { useStoredDraft } from '../../drafts/useStoredDraft';

export interface NoteDraft {
  title: string;
  body: string;
}

export const EMPTY_DRAFT: NoteDraft = { title: '', body: '' };

export function hasDraftText({ title, body }: NoteDraft): boolean {
  return /\S/.test(title) || /\S/.test(body);
}

/** Writes the draft at every change. `draft` is `undefined` while it loads. */
export function useNoteDraft() {
  const { initialDraft, isStored, writeDraft } =
    useStoredDraft<NoteDraft>('note');
  const [editedDraft, setEditedDraft] = useState<NoteDraft>();
  const draft =
    editedDraft ?? (initialDraft === null ? EMPTY_DRAFT : initialDraft);

  function updateDraft(nextDraft: NoteDraft) {
    setEditedDraft(nextDraft);
    writeDraft(hasDraftText(nextDraft) ? nextDraft : null);
  }

  return { draft, isStored, updateDraft };
}
