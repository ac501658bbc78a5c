import { createHash } from 'node:crypto';
import { buffer as readStream } from 'node:stream/consumers';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';
import escapeHtml from 'escape-html';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';

/** Draws a Fluent Emoji (Microsoft, MIT License) on a gradient, as a JPEG. */
export function drawPicture(emojiName: string): Promise<Buffer> {
  const emoji = emojiSet.icons[emojiName];
  if (!emoji) throw new Error(`Unknown Fluent Emoji "${emojiName}"`);

  const hue =
    createHash('sha1').update(emojiName).digest().readUInt16BE() % 360;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="hsl(${hue}, 62%, 86%)" />
        <stop stop-color="hsl(${hue + 35}, 52%, 70%)" offset="1" />
      </linearGradient>
      <rect width="1200" height="750" fill="url(#background)" />
      <g fill="white" fill-opacity="0.25">
        <circle cx="600" cy="375" r="300" />
        <circle cx="80" cy="700" r="220" />
        <circle cx="1130" cy="60" r="170" />
      </g>
      <g transform="translate(392 167) scale(13)">${emoji.body}</g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Draws a phone screen with a heading and one card per line, as a PNG. */
export function drawScreenshot(
  heading: string,
  lines: string[],
): Promise<Buffer> {
  const cards = lines.map(
    (line, index) => `
      <g transform="translate(60 ${480 + index * 220})">
        <rect width="1050" height="180" rx="40" fill="white" />
        <text x="50" y="108" font-size="52" fill="#1c1c1e">${escapeHtml(line)}</text>
      </g>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2532" font-family="Helvetica, Arial, sans-serif">
      <rect width="1170" height="2532" fill="#f2f2f7" />
      <rect width="1170" height="410" fill="#ffd9a8" />
      <text x="60" y="320" font-size="72" font-weight="bold" fill="#1c1c1e">${escapeHtml(heading)}</text>
      ${cards.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function drawPdf(heading: string, lines: string[]): Promise<Buffer> {
  const document = new PdfDocument({ size: 'A5' });
  document.fontSize(24).text(heading).moveDown();
  document.fontSize(14).text(lines.join('\n'), { lineGap: 8 }).end();
  return readStream(document);
}
