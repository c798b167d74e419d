import Fuse from "fuse.js";
import { foldText, wordsOf } from "./foldText";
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

  const findWords = (typed: readonly string[]): Found => {
    if (typed.length === 0) return { flights: logbook, words: [], isApproximate: false };
    index ??= logbook.map((flight) => ({ flight, text: searchedText(flight) }));
    const words: string[] = [];
    let isApproximate = false;
    let matching = index;
    for (const word of typed) {
      const exact = matching.filter(({ text }) => text.includes(word));
      if (exact.length > 0 || index.some(({ text }) => text.includes(word))) {
        words.push(word);
        matching = exact;
      } else {
        // Comparing each distinct word once costs far less than comparing every flight.
        vocabulary ??= [...new Set(wordsOf(index.map(({ text }) => text).join(" ")))];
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
    const found = findWords([...new Set(wordsOf(foldText(text)))]);
    if (from === null && to === null) return found;
    const earliest = from === null ? -Infinity : new Date(from).setHours(0, 0, 0, 0);
    const before = to === null ? Infinity : new Date(to).setHours(24, 0, 0, 0);
    return {
      ...found,
      flights: found.flights.filter(({ takeoffAt }) => takeoffAt >= earliest && takeoffAt < before),
    };
  };
};

const WORDS_BEFORE_MATCH = 2;

/** Why a flight was found, when its site and balloon name do not show it. */
export const matchExcerpt = (flight: ListedFlight, words: readonly string[]): string | null => {
  if (words.length === 0) return null;
  const shown = foldText(`${flight.site} ${flight.balloonName}`);
  const hidden = words.filter((word) => !shown.includes(word));
  for (const text of [flight.landingPlace, flight.balloonRegistration, flight.notes]) {
    const parts = text.split(/\s+/);
    const at = parts.findIndex((part) => hidden.some((word) => foldText(part).includes(word)));
    if (at < 0) continue;
    const start = Math.max(0, at - WORDS_BEFORE_MATCH);
    return `${start > 0 ? "… " : ""}${parts.slice(start).join(" ")}`;
  }
  return null;
};
