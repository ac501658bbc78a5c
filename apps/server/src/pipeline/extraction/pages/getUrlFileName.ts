import path from 'node:path';
import { unescape } from 'node:querystring';

/** Returns the decoded last segment of the URL's path; it may be empty. */
export function getUrlFileName(url: string): string {
  return unescape(path.posix.basename(new URL(url).pathname));
}
