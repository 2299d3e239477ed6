import formBody from "@fastify/formbody";
import { signInSchema } from "@workout/engine/account";
import type { FastifyError, FastifyInstance } from "fastify";
import * as v from "valibot";
import { refuse } from "../http/errors";
import { limitedAs, networkOf } from "../http/rateLimits";
import { typed } from "../http/schemas";
import { deletedPage, formPage, PAGE_POLICY } from "../pages/deleteAccount";
import type { Services } from "../services";

const PATH = "/account/delete";
const HTML = "text/html; charset=utf-8";
const typedSoFar = v.fallback(v.object({ email: v.string() }), { email: "" });

/** Google Play requires a way to delete an account without the app. */
export async function deletionPageRoutes(app: FastifyInstance, { accounts }: Services) {
  await app.register(formBody);
  app.addHook("onSend", async (_request, reply) => void reply.header("content-security-policy", PAGE_POLICY));
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { message } = refuse(error, request, reply);
    return reply.type(HTML).send(formPage(v.parse(typedSoFar, request.body).email, message));
  });

  app.get(PATH, { schema: { hide: true } }, (_request, reply) => reply.type(HTML).send(formPage()));

  typed(app).post(
    PATH,
    { config: limitedAs("signIns"), schema: { hide: true, body: signInSchema } },
    async (request, reply) => {
      await accounts.remove(await accounts.authenticate(request.body, networkOf(request)));
      return reply.type(HTML).send(deletedPage(request.body.email));
    },
  );
}
