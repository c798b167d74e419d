import type { FastifyBaseLogger, FastifyServerOptions } from "fastify";

export type Log = Pick<FastifyBaseLogger, "info" | "warn" | "error">;
export type LogStream = { write(line: string): void };

export const rootCause = (error: Error): NodeJS.ErrnoException =>
  error.cause instanceof Error ? rootCause(error.cause) : error;

/** An error's message can quote a query's values or an address, so only its kind and place are kept. */
const describeError = (error: Error) => {
  const { name, code, message, stack = "" } = rootCause(error);
  return { type: name, message: code ?? name, stack: stack.replace(message, "") };
};

/** The log holds no key, room id, group code or position. */
export const loggerOptions = (stream: LogStream): NonNullable<FastifyServerOptions["logger"]> => ({
  stream,
  serializers: { err: describeError },
  redact: ["path", "req"],
});
