import { decodeText } from '../decodeText';
import type { SourceFile } from '../extractedContent';
import { convertHtmlToText } from '../pages/convertHtmlToText';

export function readPlainText(file: SourceFile): string {
  const text = decodeText(file.bytes, file.charset);
  const isHtml = file.mimeType === 'text/html' || /\.html?$/i.test(file.name);
  return isHtml ? convertHtmlToText(text) : text.replace(/\r\n?/g, '\n');
}
