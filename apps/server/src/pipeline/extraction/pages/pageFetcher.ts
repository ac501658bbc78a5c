export interface FetchedResource {
  /** The URL after redirects. */
  url: string;
  status: number;
  /** The `Content-Type` header with its parameters; empty when absent. */
  contentType: string;
  bytes: Buffer;
  /** `bytes` is only the beginning of the response body. */
  isTruncated: boolean;
  /** From the `Content-Disposition` header. */
  fileName?: string;
}

/** Makes every request to a URL that a user or a page supplied. */
export interface PageFetcher {
  /** Resolves for any HTTP status, and rejects when no response arrives. `maxBytes` replaces the body's size limit. */
  fetchUrl(url: string, maxBytes?: number): Promise<FetchedResource>;
}
