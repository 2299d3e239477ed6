import * as v from "valibot";

/** Each way in which the backend refuses a request, with its HTTP status. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  email_taken: 409,
  proof_outdated: 409,
  too_large: 413,
  proof_rejected: 422,
  rate_limited: 429,
  server_error: 500,
  store_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

/** `message` is written for the trainee; `field` names the input that it belongs beside. */
export const apiErrorSchema = v.object({
  code: v.picklist(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  message: v.string(),
  field: v.optional(v.string()),
});
export type ApiErrorBody = v.InferOutput<typeof apiErrorSchema>;
