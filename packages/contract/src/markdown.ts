// Each pattern takes linear time, because a save converts up to MAX_TEXT_LENGTH characters.
const CODE_FENCE = /^ {0,3}(?:```|~~~)[^`\n]*$/m;
const HORIZONTAL_RULE = /^ *(?:-{3,}|={3,}|\*{3,}|_{3,}|\* \* \*|- - -) *$/gm;
const TABLE_DELIMITER_ROW = /^(?=.*\|)(?=.*-)[-|: ]+$/gm;
const TABLE_ROW = /^ *\|.*\| *$/gm;
const CELL_SEPARATOR = /(?<!\\)\|/;
const QUOTATION_MARKER = /^ *>[> ]*(?: |$)/gm;
const HEADING_OR_BULLET = /^[ \t]*(?:#{1,6}|[-*+](?: \[[ xX]\])?)[ \t]+/gm;

const CODE_SPAN_OR_ESCAPE = /(`[^`\n]+`|\\[*_`~|#>[\]])/;
const LINK =
  /!?\[(?<label>[^[\]\n]*)\]\((?<url>[^()\s]+(?:\([^()\s]*\))?)(?: "[^"\n]*")?\)/g;
const AUTOLINK = /<(https?:\/\/[^\s<>]+)>/g;
const BOLD_OR_STRIKETHROUGH_MARKER = /\*\*|~~/g;
// Only whole words, so that "2*3*4" and "file_name_here" stay as typed.
const EMPHASIS =
  /(?<=^|[\s("“])(\*|__?)(?!\s)([^*_\n]+)(?<!\s)\1(?![\p{L}\p{N}])/gu;

function formatTableRow(row: string): string {
  return row
    .split(CELL_SEPARATOR)
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(' · ');
}

function removeBlockMarkers(markdown: string): string {
  return markdown
    .replace(QUOTATION_MARKER, '')
    .replace(HORIZONTAL_RULE, '')
    .replace(TABLE_DELIMITER_ROW, '')
    .replace(HEADING_OR_BULLET, '')
    .replace(TABLE_ROW, formatTableRow);
}

function removeInlineMarkers(markdown: string, linkFormat: string): string {
  const parts = markdown.split(CODE_SPAN_OR_ESCAPE).map((part, index) => {
    const isLiteral = index % 2 === 1;
    if (isLiteral)
      return part.startsWith('`') ? part.slice(1, -1) : part.slice(1);
    return part
      .replace(BOLD_OR_STRIKETHROUGH_MARKER, '')
      .replace(LINK, linkFormat)
      .replace(AUTOLINK, '$1')
      .replace(EMPHASIS, '$2');
  });
  return parts.join('');
}

function removeMarkers(markdown: string, linkFormat: string): string {
  const blocks = markdown.split(CODE_FENCE).map((block, index) => {
    const isCode = index % 2 === 1;
    return isCode
      ? block
      : removeInlineMarkers(removeBlockMarkers(block), linkFormat);
  });
  return blocks.join('');
}

/** Returns the text that a rendered note shows. List numbers stay, and a table row becomes one line. */
export function convertMarkdownToText(markdown: string): string {
  return removeMarkers(markdown, '$<label>');
}

/** Like `convertMarkdownToText`, but keeps the URL of each link, so that search finds it. */
export function removeMarkdownMarkers(markdown: string): string {
  return removeMarkers(markdown, '$<label> ($<url>)');
}

export function isMarkdownFileName(fileName: string | null): boolean {
  return /\.(md|markdown)$/i.test(fileName ?? '');
}
