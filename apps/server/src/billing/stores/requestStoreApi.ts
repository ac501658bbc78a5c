const TIMEOUT_MS = 10_000;

interface StoreRequest extends RequestInit {
  /** The statuses with which the store says that it has no such resource. */
  notFoundStatuses?: number[];
}

/** Throws for a failure other than `notFoundStatuses`. */
export async function requestStoreApi(
  url: string,
  { notFoundStatuses = [], ...options }: StoreRequest,
): Promise<Response> {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok || notFoundStatuses.includes(response.status))
    return response;
  // The path can hold a purchase token, which must not reach the log.
  throw new Error(
    `${new URL(url).origin} responded with status ${response.status}`,
  );
}
