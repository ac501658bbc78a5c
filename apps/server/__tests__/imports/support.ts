import { readFileSync } from 'node:fs';
import { parseBookmarkFile } from '../../src/imports/parsing/parseBookmarkFile';

export function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
}

export function parseEntries(content, timezone = 'UTC') {
  const entries = parseBookmarkFile({ bytes: Buffer.from(content), timezone });
  return entries && [...entries];
}

/** Returns the item of each valid entry. */
export function parseItems(content) {
  return parseEntries(content).flatMap(entry => entry.item ?? []);
}
