import { BYTES_PER_MEGABYTE } from '@tuckaway/contract';

export type ChannelErrorKind =
  'temporary' | 'permanent' | 'blocked' | 'fileTooLarge';

/**
 * A failed call to a provider. It has no `cause`, because an HTTP client's
 * error can hold the request's URL and headers, and thus a token.
 */
export class ChannelError extends Error {
  override readonly name = 'ChannelError';

  constructor(
    readonly kind: ChannelErrorKind,
    message: string,
    readonly retryAfterSeconds = 0,
  ) {
    super(message);
  }
}

export function assertFileSize(size: number, maxMegabytes: number): void {
  if (size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ChannelError(
      'fileTooLarge',
      `Attachment exceeds ${maxMegabytes} MB`,
    );
  }
}
