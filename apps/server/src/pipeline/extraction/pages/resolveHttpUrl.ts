import { MAX_URL_LENGTH } from '@tuckaway/contract';

/** Returns `reference` as an absolute URL, unless it is not a valid HTTP or HTTPS URL. */
export function resolveHttpUrl(
  reference: string | null | undefined,
  baseUrl?: string,
): string | undefined {
  if (!reference || !URL.canParse(reference, baseUrl)) return undefined;
  const { href, protocol } = new URL(reference, baseUrl);
  const isHttp = protocol === 'http:' || protocol === 'https:';
  return isHttp && href.length <= MAX_URL_LENGTH ? href : undefined;
}
