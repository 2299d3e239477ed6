import { API_ERROR_STATUS, type ApiErrorBody } from "@workout/engine/account";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError, rootCause } from "../apiError";

/** Logs the stack alone: the other properties of a database error quote the row. */
export const logFailure = (log: FastifyBaseLogger, error: unknown) =>
  log.error({ stack: rootCause(error).stack }, "failure");

export const notFound = () => new ApiError("not_found", "There is nothing at this address.");

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError("too_large", "The request is too large.");
  if (status === 403 || status === 404) return notFound();
  if (error.code?.startsWith("FST_ERR_CTP_")) {
    return new ApiError("invalid_request", "Send a JSON body, with the content type application/json.");
  }
  if (status < 500) return new ApiError("invalid_request", "The request is malformed.");
  return new ApiError("server_error", "Something went wrong on the server. Try again later.");
}

/** Sets the reply's status and headers, and returns what the client may be told. */
export function refuse(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): ApiErrorBody {
  const { code, message, details } = toApiError(error);
  const status = API_ERROR_STATUS[code];
  if (status >= 500) logFailure(request.log, error);
  if (status === 401) reply.header("www-authenticate", "Bearer");
  if (details.retryAfterMs) reply.header("retry-after", Math.ceil(details.retryAfterMs / 1000));
  reply.code(status);
  return { code, message, field: details.field };
}

export const sendError = (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) =>
  void reply.send(refuse(error, request, reply));
