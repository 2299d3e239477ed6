import swagger from "@fastify/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";
import { API_ERROR_STATUS, apiErrorSchema, type ApiErrorCode } from "@workout/engine/account";
import type { FastifyInstance, FastifyTypeProvider } from "fastify";
import * as v from "valibot";
import manifest from "../../package.json" with { type: "json" };
import { ApiError } from "../apiError";

type OutputOf<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : unknown;

interface ValibotTypes extends FastifyTypeProvider {
  validator: OutputOf<this["schema"]>;
}

/** Types each route's `request.body` from the valibot schema that validates it. */
export const typed = (app: FastifyInstance) => app.withTypeProvider<ValibotTypes>();

// Steps that JSON Schema cannot express, such as trimming, are left out of the reference.
const jsonSchema = (schema: v.GenericSchema) => toJsonSchema(schema, { errorMode: "ignore" });

export const jsonAnswer = (description: string, schema: v.GenericSchema) => ({
  ...jsonSchema(schema),
  description,
});

export const emptyAnswer = (description: string) => ({ type: "null", description });

/** The reference's entries for a route's refusals, by status. */
export function refusals(...codes: ApiErrorCode[]) {
  const codesWith = (status: number) => codes.filter((code) => API_ERROR_STATUS[code] === status);
  const statuses = codes.map((code) => API_ERROR_STATUS[code]);
  return Object.fromEntries(
    statuses.map((status) => [status, jsonAnswer(codesWith(status).join(" or "), apiErrorSchema)]),
  );
}

export const BEARER = [{ bearer: [] }];

/** Validates bodies with the schemas that the app's forms use, and builds the OpenAPI reference from them. */
export async function useSchemas(app: FastifyInstance) {
  app.setValidatorCompiler<v.GenericSchema>(({ schema, httpPart }) => (input: unknown) => {
    // Only bodies are validated; a schema for path parameters is there for the reference.
    if (httpPart !== "body") return true;
    const parsed = v.safeParse(schema, input, { abortEarly: true });
    if (parsed.success) return { value: parsed.output };
    const [issue] = parsed.issues;
    return {
      error: new ApiError("invalid_request", issue.message, { field: v.getDotPath(issue) ?? undefined }),
    };
  });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Personalised Workout Plan backend", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ schema, url }) => ({
      url,
      schema: schema?.body ? { ...schema, body: jsonSchema(schema.body as v.GenericSchema) } : schema,
    }),
  });
}
