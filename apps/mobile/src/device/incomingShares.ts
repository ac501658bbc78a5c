import type { LocalFile } from './files';

export interface RejectedFile {
  name: string;
  reason: 'tooLarge' | 'unreadable';
}

/** Has text, a file or a rejected file. */
export interface IncomingShare {
  text: string | null;
  /** The sending app's title for the content, such as a page title. */
  subject: string | null;
  /** Copies in the cache, independent of the sending app's read grant. */
  files: LocalFile[];
  rejectedFiles: RejectedFile[];
}

/** Shares that open the app itself, as on Android. For iOS, see `ShareExtension`. */
export interface IncomingShares {
  /**
   * Delivers each share once, including one that launched the app. Returns a
   * function that unsubscribes.
   */
  subscribe: (listener: (share: IncomingShare) => void) => () => void;
  /** Moves the app to the background, which reveals the sending app. */
  returnToSender: () => void;
}
