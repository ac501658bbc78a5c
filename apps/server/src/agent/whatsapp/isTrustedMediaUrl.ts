const META_HOST = /\.(fbsbx\.com|fbcdn\.net|facebook\.com|whatsapp\.net)$/;

/** A media download carries the access token, so it goes only to Meta or to the configured API. */
export function isTrustedMediaUrl(mediaUrl: string, apiUrl: string): boolean {
  const { origin, protocol, hostname } = new URL(mediaUrl);
  return (
    origin === new URL(apiUrl).origin ||
    (protocol === 'https:' && META_HOST.test(hostname))
  );
}
