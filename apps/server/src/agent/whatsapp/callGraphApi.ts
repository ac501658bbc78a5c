import { z } from 'zod';
import { ChannelError } from '../ChannelError';
import type { WhatsAppConfig } from '../config';
import { fetchFromProvider } from '../fetchFromProvider';

// Outages and rate limits. A rate limit can have HTTP status 400, so the code decides.
const TEMPORARY_ERROR_CODES = new Set([
  2, 4, 80007, 130429, 131000, 131016, 131056, 131057,
]);

function isTemporaryErrorCode(code: number | undefined): boolean {
  return code !== undefined && TEMPORARY_ERROR_CODES.has(code);
}

const errorResponseSchema = z.object({ error: z.object({ code: z.number() }) });

function createResponseError(
  { status, headers }: Response,
  body: unknown,
): ChannelError {
  const code = errorResponseSchema.safeParse(body).data?.error.code;
  const isTemporary =
    status === 429 || status >= 500 || isTemporaryErrorCode(code);
  return new ChannelError(
    isTemporary ? 'temporary' : 'permanent',
    `WhatsApp Cloud API responded with status ${status}, error code ${code ?? 'none'}`,
    Number(headers.get('Retry-After')) || 0,
  );
}

/** Sends a POST if there is a `body`, else a GET. */
export async function callGraphApi<Result>(
  { apiUrl, accessToken }: WhatsAppConfig,
  {
    path,
    body,
    resultSchema,
  }: { path: string; body?: object; resultSchema: z.ZodType<Result> },
): Promise<Result> {
  const response = await fetchFromProvider(`${apiUrl}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
    },
    body: body && JSON.stringify(body),
  });
  const responseBody = await response.json().catch(() => undefined);
  const result = resultSchema.safeParse(responseBody);
  if (!response.ok || !result.success)
    throw createResponseError(response, responseBody);
  return result.data;
}
