import * as z from 'zod';
import { createItemRequestSchema } from './itemRequests';
import { collapseWhitespace, createTextSchema } from './text';

export const PAIRING_CODE_LIFETIME_MINUTES = 10;

export interface PairingCodeResponse {
  /** Two groups of four characters, such as K7QM-4XPD. */
  code: string;
  expiresAt: string;
}

export const pairBrowserRequestSchema = z.object({
  code: createTextSchema(40).trim().min(1, 'Enter the code from your phone.'),
  /** Such as "Chrome on macOS". */
  browserName: createTextSchema(60).overwrite(collapseWhitespace).min(1),
});
export type PairBrowserRequest = z.input<typeof pairBrowserRequestSchema>;

export interface BrowserSession {
  token: string;
  userId: string;
  email: string | null;
}

export interface PairedBrowser {
  id: string;
  name: string;
  pairedAt: string;
  /** Accurate to an hour. */
  lastUsedAt: string;
}

/** Newest first. */
export interface BrowserListResponse {
  browsers: PairedBrowser[];
  nextCursor: string | null;
}

/** The body of `POST /v1/items` for a paired browser's token. */
export const extensionSaveRequestSchema = createItemRequestSchema
  .extend({ savedVia: z.literal('extension') })
  // A duplicate's body is appended to the existing item, which the token may not edit.
  .refine(({ kind, body }) => kind === 'note' || !body, {
    path: ['body'],
    error: 'Add the note after saving.',
  });
