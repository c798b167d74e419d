import Fuse from "fuse.js";
import { foldText, typedWords, wordsOf } from "./foldText";
import type { ListedFlight } from "./listedFlight";

/** Any moment of the first and last day, on the phone's calendar. Null leaves that end open. */
export type DateRange = { from: number | null; to: number | null };
export type LogbookQuery = DateRange & { text: string };

export const EVERY_FLIGHT: LogbookQuery = { text: "", from: null, to: null };

export type Found = {
  /** In the logbook's order. */
  flights: readonly ListedFlight[];
  /** The folded words that were looked for. */
  words: readonly string[];
  /** A typed word is nowhere in the logbook, so its nearest spellings stood in. */
  isApproximate: boolean;
};

const SHORTEST_MISSPELLING = 4;
const LONGEST_MISSPELLING = 32;
// One wrong letter in three.
const SPELLING = { threshold: 0.34, ignoreLocation: true, includeScore: true };

const searchedText = (flight: ListedFlight) =>
  foldText(
    `${flight.site} ${flight.landingPlace} ${flight.balloonName} ${flight.balloonRegistration} ${flight.notes}`,
  );

const nearestSpellings = (word: string, vocabulary: readonly string[]): string[] => {
  if (word.length < SHORTEST_MISSPELLING || word.length > LONGEST_MISSPELLING) return [];
  const results = new Fuse(vocabulary, SPELLING).search(word);
  return results.filter(({ score }) => score === results[0]?.score).map(({ item }) => item);
};

/** A flight matches when it holds every word. Nothing is indexed until a search needs it. */
export const createSearch = (
  logbook: readonly ListedFlight[],
): ((query: LogbookQuery) => Found) => {
  let index: { flight: ListedFlight; text: string }[] | undefined;
  let vocabulary: string[] | undefined;

  const findWords = (query: string): Found => {
    const typed = typedWords(query);
    if (typed.length === 0) return { flights: logbook, words: [], isApproximate: false };
    const all = (index ??= logbook.map((flight) => ({ flight, text: searchedText(flight) })));
    const words: string[] = [];
    let isApproximate = false;
    let matching = all;
    for (const { word, phrase } of typed) {
      const exact = [...new Set([word, phrase])].find((form) =>
        all.some(({ text }) => text.includes(form)),
      );
      if (exact) {
        words.push(...wordsOf(exact));
        matching = matching.filter(({ text }) => text.includes(exact));
      } else {
        // Comparing each distinct word once costs far less than comparing every flight.
        vocabulary ??= [...new Set(wordsOf(all.map(({ text }) => text).join(" ")))];
        const spellings = nearestSpellings(word, vocabulary);
        words.push(...spellings);
        isApproximate = true;
        matching = matching.filter(({ text }) => spellings.some((near) => text.includes(near)));
      }
      if (matching.length === 0) break;
    }
    return { flights: matching.map(({ flight }) => flight), words, isApproximate };
  };

  return ({ text, from, to }) => {
    const found = findWords(text);
    if (from === null && to === null) return found;
    const earliest = from === null ? -Infinity : new Date(from).setHours(0, 0, 0, 0);
    const before = to === null ? Infinity : new Date(to).setHours(24, 0, 0, 0);
    return {
      ...found,
      flights: found.flights.filter(({ takeoffAt }) => takeoffAt >= earliest && takeoffAt < before),
    };
  };
};

// A card shows one line, so the match must come early in it.
const LETTERS_BEFORE_MATCH = 10;

/** Where in `part` the first of `words` starts. -1 if none does. */
const matchIn = (part: string, words: readonly string[]): number => {
  const folded = foldText(part);
  const word = words.find((one) => folded.includes(one));
  if (word === undefined) return -1;
  let at = 0;
  for (let left = folded.indexOf(word); left > 0 && at < part.length; at++)
    left -= foldText(part.charAt(at)).length;
  return at;
};

/** Why a flight was found, when its site and balloon name do not show it. */
export const matchExcerpt = (flight: ListedFlight, words: readonly string[]): string | null => {
  if (words.length === 0) return null;
  const shown = foldText(`${flight.site} ${flight.balloonName}`);
  const hidden = words.filter((word) => !shown.includes(word));
  for (const text of [flight.landingPlace, flight.balloonRegistration, flight.notes]) {
    const parts = text.split(/\s+/);
    for (const [index, part] of parts.entries()) {
      const at = matchIn(part, hidden);
      if (at < 0) continue;
      // Chinese, Japanese and Thai have no spaces to cut at.
      const cut = at > LETTERS_BEFORE_MATCH ? at : 0;
      const start = cut > 0 ? index : Math.max(0, index - 1);
      return `${start + cut > 0 ? "… " : ""}${parts.slice(start).join(" ").slice(cut)}`;
    }
  }
  return null;
};
