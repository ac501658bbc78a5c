import { splitShareIntoSaves } from '@tuckaway/contract';
import type { LocalFile } from '../device/files';
import type { IncomingShare } from '../device/incomingShares';
import type { NewSave } from '../offline/saveItem';

/** A share with the ids of its saves, so that saving it twice saves it once. */
export interface ReceivedShare extends IncomingShare {
  id: string;
  receivedAt: string;
  files: (LocalFile & { id: string })[];
}

export function createReceivedShare(
  share: IncomingShare,
  createId: () => string,
): ReceivedShare {
  return {
    ...share,
    id: createId(),
    receivedAt: new Date().toISOString(),
    files: share.files.map(file => ({ ...file, id: createId() })),
  };
}

export function listShareSaves({
  id,
  text,
  subject,
  files,
  receivedAt: savedAt,
}: ReceivedShare): NewSave[] {
  if (files.length === 0)
    return splitShareIntoSaves({ id, text, subject, savedAt });

  return files.flatMap(file =>
    splitShareIntoSaves({
      id: file.id,
      text,
      subject: files.length === 1 ? subject : null,
      savedAt,
      file,
    }).map(save => ({ ...save, file })),
  );
}
