import { MIMEType } from 'node:util';

interface ContentType {
  /** Lower case, without parameters; empty when the header is absent or invalid. */
  mimeType: string;
  charset?: string;
}

export function parseContentType(header: string): ContentType {
  try {
    const { essence, params } = new MIMEType(header);
    return { mimeType: essence, charset: params.get('charset') ?? undefined };
  } catch {
    return { mimeType: '' };
  }
}
