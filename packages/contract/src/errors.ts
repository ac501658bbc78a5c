export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  save_limit_reached: 402,
  category_limit_reached: 402,
  pro_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  gone: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export interface ErrorResponse {
  error: { code: ErrorCode; message: string };
}

/** Not a zod schema, because the extension would load zod for it at every click. */
export function isErrorResponse(body: unknown): body is ErrorResponse {
  const error = (body as Partial<ErrorResponse> | null | undefined)?.error;
  return (
    typeof error?.message === 'string' && error.code in ERROR_STATUS_BY_CODE
  );
}
