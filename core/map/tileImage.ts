const holds = (bytes: Uint8Array, offset: number, text: string): boolean =>
  [...text].every((letter, index) => bytes[offset + index] === letter.charCodeAt(0));

/** Servers send error pages with status 200, and a weak signal cuts pictures short. */
export const isWholeImage = (bytes: Uint8Array): boolean => {
  if (holds(bytes, 0, "\x89PNG")) return holds(bytes, bytes.length - 8, "IEND");
  if (holds(bytes, 0, "\xFF\xD8\xFF")) return holds(bytes, bytes.length - 2, "\xFF\xD9");
  return (
    holds(bytes, 0, "RIFF") &&
    holds(bytes, 8, "WEBP") &&
    new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) === bytes.length - 8
  );
};
