import type { LocalFile } from './files';

/** What the extension needs to show its card offline, and to upload. */
export interface ShareExtensionAccount {
  userId: string;
  token: string;
  /** The Personal Space is first. */
  spaces: { id: string; name: string }[];
  /** `null` means unlimited. */
  remainingSaveCount: number | null;
  savesResetAt: string;
}

/** A share that the user saved in the extension and that the server has not confirmed. */
export interface PendingShare {
  /** The extension's own upload uses the same id, which makes a resend safe. */
  id: string;
  /** `null`, like `spaceId`, when nobody was signed in. */
  userId: string | null;
  spaceId: string | null;
  savedAt: string;
  text: string | null;
  subject: string | null;
  file: LocalFile | null;
}

/** The app's side of the iOS share extension, which is a separate process. */
export interface ShareExtension {
  /** `null` puts the extension into its signed-out state. */
  publishAccount: (account: ShareExtensionAccount | null) => Promise<void>;
  /** Oldest first. */
  listPendingShares: () => Promise<PendingShare[]>;
  deletePendingShare: (id: string) => Promise<void>;
}
