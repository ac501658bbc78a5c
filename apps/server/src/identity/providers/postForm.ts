import { z } from 'zod';

const TIMEOUT_MS = 10_000;

const oauthErrorSchema = z.object({ error: z.string() });

/** Throws unless the status is 2xx. The error names the OAuth error code and none of `fields`. */
export async function postForm(
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;

  const body: unknown = await response.json().catch(() => null);
  const errorCode = oauthErrorSchema.safeParse(body).data?.error ?? 'none';
  throw new Error(
    `${url} responded with status ${response.status}, error code ${errorCode}`,
  );
}
