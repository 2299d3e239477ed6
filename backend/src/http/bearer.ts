import type { FastifyRequest } from "fastify";
import { unauthorized } from "../services/accounts";

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw unauthorized();
  return token;
}
