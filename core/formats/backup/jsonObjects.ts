/** Reads a JSON array of objects from pieces of text, holding one object at a time. */
type JsonObjectReader = {
  /** The objects that this piece completes. Throws a SyntaxError for any other JSON. */
  read(piece: string): Generator<unknown>;
  isComplete(): boolean;
};

// Several times the largest flight or overlay, and well within the longest string on a phone.
const MAX_OBJECT_LETTERS = 100_000_000;

/**
 * Only finds where each object ends, and leaves the parsing to `JSON.parse`. Streaming parsers
 * visit every digit in JavaScript, which a phone's engine does many times more slowly.
 */
export const createJsonObjectReader = (): JsonObjectReader => {
  let held = "";
  let depth = 0;
  let inString = false;
  let skip = 0;
  let separator = "[";

  return {
    *read(piece) {
      const signs = /[{}"\\]/g;
      let start = 0;
      const takeUpTo = (end: number) => {
        const taken = held + piece.slice(start, end);
        [held, start] = ["", end];
        return taken;
      };
      for (let sign; (sign = signs.exec(piece));) {
        if (sign.index < skip) continue;
        if (sign[0] === "\\") skip = sign.index + 2;
        else if (sign[0] === '"') inString = !inString;
        else if (inString) continue;
        else if (sign[0] === "}" && --depth === 0) yield JSON.parse(takeUpTo(sign.index + 1));
        else if (sign[0] === "{" && depth++ === 0) {
          if (takeUpTo(sign.index).trim() !== separator) throw new SyntaxError("Not an array");
          separator = ",";
        }
      }
      skip -= piece.length;
      held += piece.slice(start);
      if (held.length > MAX_OBJECT_LETTERS) throw new SyntaxError("An object is too long");
    },
    isComplete: () => held.trim() === "]",
  };
};
