import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { refusal } from "../refusals";

/** An error's own message can quote a query's values, so the server's faults keep it back. */
export const answerError = (err: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
  const status = err.statusCode ?? 500;
  if (status === 429) return reply.code(status).send(refusal("too_fast", err.message));
  if (status < 500) return reply.code(status).send(refusal("malformed"));
  request.log.error({ err, route: request.routeOptions.url }, "A request failed");
  return reply.code(503).send(refusal("unavailable"));
};

export const answerNotFound = (_request: FastifyRequest, reply: FastifyReply) =>
  reply.code(404).send(refusal("not_found"));
