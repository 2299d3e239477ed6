import { sessionSchema, signInSchema, signUpSchema } from "@workout/engine/account";
import type { FastifyInstance } from "fastify";
import { bearerToken } from "../http/bearer";
import { limitedAs, networkOf } from "../http/rateLimits";
import { BEARER, emptyAnswer, jsonAnswer, refusals, typed } from "../http/schemas";
import type { Services } from "../services";

export function accountRoutes(app: FastifyInstance, { accounts }: Services) {
  typed(app).post(
    "/auth/sign-up",
    {
      config: limitedAs("signUps"),
      schema: {
        summary: "Create an account and sign in",
        body: signUpSchema,
        response: {
          201: jsonAnswer("A new session", sessionSchema),
          ...refusals("invalid_request", "email_taken", "too_large", "rate_limited"),
        },
      },
    },
    async (request, reply) => reply.code(201).send(await accounts.signUp(request.body, networkOf(request))),
  );

  typed(app).post(
    "/auth/sign-in",
    {
      config: limitedAs("signIns"),
      schema: {
        summary: "Sign in",
        body: signInSchema,
        response: {
          200: jsonAnswer("A new session", sessionSchema),
          ...refusals("invalid_request", "wrong_credentials", "too_large", "rate_limited"),
        },
      },
    },
    (request) => accounts.signIn(request.body, networkOf(request)),
  );

  // These two take no body, and clients differ in the content type that they give an empty one.
  app.register(async (bodiless) => {
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

    bodiless.post(
      "/auth/sign-out",
      {
        schema: {
          summary: "End this session",
          security: BEARER,
          response: {
            204: emptyAnswer("The token no longer works"),
            ...refusals("unauthorized", "rate_limited"),
          },
        },
      },
      async (request, reply) => {
        await accounts.signOut(bearerToken(request));
        return reply.code(204).send();
      },
    );

    bodiless.delete(
      "/account",
      {
        schema: {
          summary: "Delete the account and all its sessions; the store subscription carries on",
          security: BEARER,
          response: { 204: emptyAnswer("Deleted"), ...refusals("unauthorized", "rate_limited") },
        },
      },
      async (request, reply) => {
        await accounts.remove(await accounts.identify(bearerToken(request)));
        return reply.code(204).send();
      },
    );
  });
}
