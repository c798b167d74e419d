// Only wordings that cannot hold a pilot's data are passed on.
const HARMLESS = [
  /disk is full|disk I\/O error|database is locked|disk image is malformed|\w+ constraint failed/,
  /(undefined|null) is not (a function|an object)|Cannot read propert|Maximum (call stack|update depth)/,
];
const STACK_FRAME = /^\s+at .*(:\d+:\d+|native)\)?$/;

const isError = (thrown: unknown): thrown is Error =>
  typeof thrown === "object" && thrown !== null && "message" in thrown;

const rootCause = (error: Error): Error => (isError(error.cause) ? rootCause(error.cause) : error);

/**
 * The error's kind and stack without its message, since messages quote what failed:
 * positions, names, notes and keys.
 */
export const anonymousError = (error: unknown): Error => {
  if (!isError(error)) return new Error(`Thrown ${typeof error}`);
  const cause = rootCause(error);
  const code = "code" in cause ? /^[A-Z_]+$/.exec(String(cause.code))?.[0] : undefined;
  const words = [cause.name, code, ...HARMLESS.map((wording) => wording.exec(cause.message)?.[0])];
  const anonymous = new Error(words.filter(Boolean).join(": "));
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line));
  anonymous.stack = [anonymous.message, ...frames].join("\n");
  return anonymous;
};
