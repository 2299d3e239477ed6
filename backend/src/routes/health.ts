import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import * as v from "valibot";
import type { Database } from "../db/database";
import { logFailure } from "../http/errors";
import { jsonAnswer } from "../http/schemas";

const answerSchema = v.object({ ok: v.boolean() });
const SCHEMA = {
  summary: "Probe the server and its database",
  response: {
    200: jsonAnswer("The database answers", answerSchema),
    503: jsonAnswer("The database does not answer", answerSchema),
  },
};

export function healthRoute(app: FastifyInstance, database: Database) {
  app.get("/health", { logLevel: "warn", schema: SCHEMA }, async (request, reply) => {
    try {
      await (await database.ready).execute(sql`select 1`);
      return { ok: true };
    } catch (error) {
      logFailure(request.log, error);
      return reply.code(503).send({ ok: false });
    }
  });
}
