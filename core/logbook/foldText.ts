const BEYOND_ASCII = /[^\s -~]/g;
const ACCENTS = /[\u0300-\u036f]/g;
// "G-CKWL" and "gckwl" are one registration, and phones curl apostrophes as they please.
const JOINERS = /[-‐‑'‘’ʼ]/g;

// Starts with the letters that Unicode does not take apart, and remembers each other one met.
const plainLetters = new Map(
  Object.entries({ ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", ı: "i", ς: "σ" }),
);

const plainLetter = (letter: string): string => {
  const plain = plainLetters.get(letter) ?? letter.normalize("NFKD").replace(ACCENTS, "");
  plainLetters.set(letter, plain);
  return plain;
};

/** Text as it is searched: without case, accents, hyphens or apostrophes. */
export const foldText = (text: string): string =>
  text.toLowerCase().replace(BEYOND_ASCII, plainLetter).replace(JOINERS, "");

const WORD = /[^\s.,;:!?/()[\]"“”„«»–—、。]+/g;

export const wordsOf = (folded: string): string[] => folded.match(WORD) ?? [];
