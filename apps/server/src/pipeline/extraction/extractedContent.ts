import type { ItemKind, Source } from '@tuckaway/contract';
import type { ContentParser } from './contentParser';
import type { Ocr } from './images/ocr';
import type { PageFetcher } from './pages/pageFetcher';

// A post's whole caption often serves as its page title.
export const MAX_EXTRACTED_TITLE_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 5000;

export interface ExtractionServices {
  pageFetcher: PageFetcher;
  contentParser: ContentParser;
  ocr: Ocr;
  /** Without it, a large file, response or image throws a `LargeContentError`. */
  allowLargeContent?: boolean;
}

export interface SourceFile {
  bytes: Buffer;
  /** Like `mimeType`, this is only the sender's claim. */
  name: string;
  mimeType: string;
  charset?: string;
}

/** An absent or empty field leaves the item's stored value as it is. */
export interface ExtractedContent {
  /** The content's own title. */
  title?: string;
  /** A guess, used only when the user shared no text with the item. */
  fallbackTitle?: string;
  description?: string;
  pageText?: string;
  ocrText?: string;
  kind?: ItemKind;
  source?: Source;
  isVideo?: boolean;
  isUnreadable?: boolean;
  /** The URL after redirects, which later saves are compared with. */
  resolvedUrl?: string;
  thumbnail?: Buffer;
  /** The file that a link leads to. */
  file?: SourceFile;
  /** The type that the file's bytes have. */
  fileMimeType?: string;
}

/**
 * Yields each result as soon as it exists. The caller stores it before the
 * next one is computed, so it survives a later error.
 */
export type Extraction = AsyncGenerator<ExtractedContent, void>;
