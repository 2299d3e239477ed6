import { apiErrorSchema, type ApiErrorCode } from "@workout/engine/account";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import * as v from "valibot";
import { backendUrl } from "./backendUrl";

const TIMEOUT_MS = 10_000;

/** Its message is written for the trainee. */
export class RequestFailed extends Error {
  readonly code: ApiErrorCode | "timeout" | "unreachable";
  /** The input that the message belongs beside. */
  readonly field: string | undefined;

  constructor({ code, message, field }: Pick<RequestFailed, "code" | "message"> & { field?: string }) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

/** The backend no longer knows the token. */
export const isUnauthorized = (error: unknown): boolean =>
  error instanceof RequestFailed && error.code === "unauthorized";

const client = axios.create({
  baseURL: backendUrl,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Joined as a request's would be, so that a slash at the end of the setting does no harm. */
export const addressOf = (path: string): string => client.getUri({ url: path });

function explain(error: unknown): RequestFailed {
  if (isAxiosError(error) && !error.response) {
    return new RequestFailed(
      error.code === "ETIMEDOUT"
        ? { code: "timeout", message: "The server took too long to answer. Try again in a moment." }
        : { code: "unreachable", message: "The server cannot be reached. Check your connection." },
    );
  }
  // Only our backend's own words count: a 401 from a hotel's Wi-Fi must not sign anyone out.
  const refusal = v.safeParse(apiErrorSchema, isAxiosError(error) && error.response?.data);
  return new RequestFailed(
    refusal.success
      ? refusal.output
      : { code: "server_error", message: "The server gave an unexpected answer. Try again in a moment." },
  );
}

/** Resolves to an answer of the expected shape, or rejects with a `RequestFailed`. */
export async function request<Answer>(
  answer: v.GenericSchema<unknown, Answer>,
  { token, ...config }: Pick<AxiosRequestConfig, "method" | "url" | "data"> & { token?: string },
): Promise<Answer> {
  try {
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      // Without a body, axios would announce a form.
      ...(config.data === undefined && { "Content-Type": false }),
    };
    return v.parse(answer, (await client.request({ ...config, headers })).data);
  } catch (error) {
    throw explain(error);
  }
}
