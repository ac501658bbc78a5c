import { collapseWhitespace } from '@tuckaway/contract';
import { Parser, type Handler } from 'htmlparser2';
import { ApiError } from '../../http/ApiError';
import { assertEntryCountWithinLimit } from '../limits';
import type { Bookmark } from './bookmark';

const MAX_FOLDER_DEPTH = 100;
const FIRST_TAG_SEARCH_BYTES = 10_000;

// Google Bookmarks wrote no doctype, and Pocket wrote plain lists.
const FORMAT_MARKER =
  /NETSCAPE-Bookmark-file|<title>Pocket Export|\s(add_date|time_added)=/i;

/** Browsers create these at the top level, so they say nothing about a link. */
const BUILT_IN_FOLDER_NAME =
  /^(bookmarks( bar| menu| toolbar)?|(other|mobile|unsorted) (bookmarks|favou?rites)|favou?rites( bar)?|unsorted|unlabeled)$/i;
const BUILT_IN_FOLDER_ATTRIBUTES = [
  'personal_toolbar_folder',
  'unfiled_bookmarks_folder',
];

type Attributes = Partial<Record<string, string>>;

interface Folder {
  name: string;
  attributes: Attributes;
}

/** The format never closes `<DT>`, `<DD>` and `<p>`, which would otherwise nest ever deeper. */
class BookmarkHtmlParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return !['a', 'dl', 'h3'].includes(name);
  }
}

function isUserFolder({ name, attributes }: Folder, depth: number): boolean {
  if (BUILT_IN_FOLDER_ATTRIBUTES.some(attribute => attribute in attributes))
    return false;
  return depth > 0 || !BUILT_IN_FOLDER_NAME.test(collapseWhitespace(name));
}

/** The returned function must be called with increasing offsets. */
function createLineCounter(text: string): (offset: number) => number {
  const lineBreaks = text.matchAll(/\r\n?|\n/g);
  let lineBreak = lineBreaks.next().value;
  let lineNumber = 1;
  return offset => {
    while (lineBreak && lineBreak.index < offset) {
      lineNumber++;
      lineBreak = lineBreaks.next().value;
    }
    return lineNumber;
  };
}

class BookmarkCollector implements Partial<Handler> {
  readonly bookmarks: Bookmark[] = [];
  /** One element for each open `<DL>`. The outermost list has no heading. */
  private readonly openLists: (Folder | undefined)[] = [];
  /** The heading that the next `<DL>` belongs to. */
  private heading?: Folder;
  /** The link that the next `<DD>` belongs to. */
  private bookmark?: Bookmark;
  private textTarget?: 'heading' | 'title' | 'note';

  constructor(private readonly getLineNumber: () => number) {}

  onopentag(name: string, attributes: Attributes): void {
    switch (name) {
      case 'a':
        // A link inside a note is part of its text.
        if (this.textTarget !== 'note') this.startBookmark(attributes);
        break;
      case 'br':
        this.ontext('\n');
        break;
      case 'dd':
        this.textTarget = 'note';
        break;
      case 'dl':
        this.startList();
        break;
      case 'dt':
        this.endEntry();
        break;
      case 'h3':
        this.heading = { name: '', attributes };
        this.textTarget = 'heading';
    }
  }

  ontext(text: string): void {
    if (this.textTarget === 'heading') {
      if (this.heading) this.heading.name += text;
    } else if (this.textTarget && this.bookmark) {
      this.bookmark[this.textTarget] += text;
    }
  }

  onclosetag(name: string): void {
    if (name === 'dl') {
      this.openLists.pop();
      this.endEntry();
    } else if (name === 'h3' || (name === 'a' && this.textTarget === 'title')) {
      this.textTarget = undefined;
    }
  }

  private startBookmark(attributes: Attributes): void {
    const folderNames = this.openLists
      .filter(folder => folder !== undefined)
      .filter(isUserFolder)
      .map(folder => folder.name);
    this.bookmark = {
      lineNumber: this.getLineNumber(),
      url: attributes.href ?? '',
      title: '',
      note: '',
      date: attributes.add_date ?? attributes.time_added ?? '',
      tags: [...(attributes.tags?.split(',') ?? []), ...folderNames],
      // Raindrop's attribute.
      isFavorite: attributes['data-important'] === 'true',
    };
    this.textTarget = 'title';
    this.bookmarks.push(this.bookmark);
    assertEntryCountWithinLimit(this.bookmarks.length);
  }

  private startList(): void {
    if (this.openLists.length > MAX_FOLDER_DEPTH) {
      throw new ApiError(
        'invalid_request',
        `Line ${this.getLineNumber()}: folders are nested more than ${MAX_FOLDER_DEPTH} deep.`,
      );
    }
    this.openLists.push(this.heading);
    this.endEntry();
  }

  private endEntry(): void {
    this.heading = undefined;
    this.bookmark = undefined;
    this.textTarget = undefined;
  }
}

/** Returns nothing for any other text, such as an ordinary web page. */
export function parseBookmarkHtml(content: Buffer): Bookmark[] | undefined {
  if (!/^\s*</.test(content.toString('utf8', 0, FIRST_TAG_SEARCH_BYTES)))
    return undefined;
  const text = content.toString();
  if (!FORMAT_MARKER.test(text)) return undefined;

  const getLineNumber = createLineCounter(text);
  const collector = new BookmarkCollector(() =>
    getLineNumber(parser.startIndex),
  );
  const parser: Parser = new BookmarkHtmlParser(collector);
  parser.end(text);
  return collector.bookmarks;
}
