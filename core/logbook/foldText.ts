const BEYOND_ASCII = /[^\s -~]/g;
// Those of Latin, Greek and Cyrillic, then the optional marks of Hebrew and Arabic.
const ACCENTS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]/g;
// "G-CKWL" and "gckwl" are one registration, and phones curl apostrophes as they please.
const JOINERS = /[-‐‑'‘’ʼ`]/g;
const HYPHENS = /[-‐‑]/g;
// Soft hyphens, and the direction and joining marks that come with pasted or right-to-left text.
const UNSEEN = /[\u00ad\u200b-\u200f]/;

// Starts with the letters that Unicode does not take apart, and remembers each other one met.
const plainLetters = new Map(
  Object.entries({ ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", ı: "i", ς: "σ" }),
);

const plainLetter = (letter: string): string => {
  const plain =
    plainLetters.get(letter) ??
    letter.normalize("NFKD").replace(ACCENTS, "").replace(UNSEEN, "").toLowerCase();
  plainLetters.set(letter, plain);
  return plain;
};

/** Text as it is searched: without case, accents, hyphens or apostrophes. */
export const foldText = (text: string): string =>
  text.toLowerCase().replace(BEYOND_ASCII, plainLetter).replace(JOINERS, "");

const WORD = /[^\s.,;:!?/()[\]"“”„«»–—、。，；：！？（）،]+/g;

export const wordsOf = (folded: string): string[] => folded.match(WORD) ?? [];

/** Each word of a search, folded, with the phrase that it makes if its hyphens are spaces. */
export const typedWords = (text: string): { word: string; phrase: string }[] =>
  wordsOf(text)
    .map((typed) => ({ word: foldText(typed), phrase: foldText(typed.replace(HYPHENS, " ")) }))
    .filter(({ word }) => word !== "");
