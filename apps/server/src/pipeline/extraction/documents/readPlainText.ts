import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { decodeText } from '../decodeText';
import type { SourceFile } from '../extractedContent';
import { convertHtmlToText } from '../pages/convertHtmlToText';

const MAX_BYTES_PER_CHARACTER = 4;

export function readPlainText(file: SourceFile): string {
  const maxByteCount = MAX_TEXT_LENGTH * MAX_BYTES_PER_CHARACTER;
  const text = decodeText(file.bytes.subarray(0, maxByteCount), file.charset);
  const isHtml = file.mimeType === 'text/html' || /\.html?$/i.test(file.name);
  return isHtml ? convertHtmlToText(text) : text.replace(/\r\n?/g, '\n');
}
