import fc from "fast-check";
import { blankFlight } from "../records/flight";
import { createSearch, EVERY_FLIGHT, matchExcerpt } from "./search";

const flight = (id, localTime, fields) => {
  const takeoffAt = new Date(localTime).getTime();
  return { ...blankFlight(id, "saved", takeoffAt), takeoffAt, landingAt: takeoffAt, ...fields };
};

const LOGBOOK = [
  flight("alps", "2026-06-14T23:59", {
    site: "Château-d’Œx",
    landingPlace: "Großdorf",
    balloonName: "Morning Star",
    balloonRegistration: "G-CKWL",
  }),
  flight("manton", "2026-06-12T05:40", {
    site: "Manton meadow",
    balloonName: "Morning Star",
    notes: `${"Light winds all the way. ".repeat(80)}Saw a kingfisher`,
  }),
  flight("canton", "2026-06-10T00:00", {
    site: "Canton park",
    landingPlace: "Łódź",
    balloonName: "Harlequin",
    notes: "佐賀の大会 (C++)",
  }),
];

const search = createSearch(LOGBOOK);
const find = (text, range = {}) => search({ ...EVERY_FLIGHT, text, ...range });
const ids = (text, range) => find(text, range).flights.map(({ id }) => id);
const day = (date) => new Date(`${date}T12:00`).getTime();

test.each([
  ["  ", ["alps", "manton", "canton"]],
  ["MANTON", ["manton"]],
  ["man", ["manton"]],
  ["chateau d'oex", ["alps"]],
  ["Cha\u0302teau", ["alps"]],
  ["grossdorf", ["alps"]],
  ["lodz", ["canton"]],
  ["g-ckwl", ["alps"]],
  ["gckwl", ["alps"]],
  ["Manton-Meadow", ["manton"]],
  ["star morning", ["alps", "manton"]],
  ["star, meadow", ["manton"]],
  ["kingfisher", ["manton"]],
  ["佐賀", ["canton"]],
  ["(c++", ["canton"]],
  ["harlequin meadow", []],
])("%j finds exactly %j", (text, expected) => {
  expect(ids(text)).toEqual(expected);
  expect(find(text).isApproximate).toBe(false);
});

test.each([
  ["harlekin", ["canton"]],
  ["kingfsiher", ["manton"]],
  ["medow star", ["manton"]],
  ["zeppelin", []],
  ["xan", []],
])("the misspelt %j finds %j", (text, expected) => {
  expect(ids(text)).toEqual(expected);
  expect(find(text).isApproximate).toBe(true);
});

test("a date range holds the whole of its first and last day", () => {
  expect(ids("", { from: day("2026-06-10"), to: day("2026-06-14") })).toHaveLength(3);
  expect(ids("", { from: day("2026-06-11") })).toEqual(["alps", "manton"]);
  expect(ids("star", { to: day("2026-06-13") })).toEqual(["manton"]);
});

test("a word that matches outside the date range is not taken for a misspelling", () => {
  expect(ids("manton", { to: day("2026-06-11") })).toEqual([]);
});

test("an excerpt shows a match that the site and balloon name do not", () => {
  const excerpt = (text) => matchExcerpt(find(text).flights[0], find(text).words);
  expect(excerpt("manton")).toBeNull();
  expect(excerpt("manton kingfisher")).toBe("… a kingfisher");
  expect(excerpt("lodz")).toBe("Łódź");
});

test("any notes are found by their own words in reverse", () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: "grapheme" })), (words) => {
      const only = flight("only", "2026-06-14T06:00", { notes: words.join(" ") });
      const found = createSearch([only])({ ...EVERY_FLIGHT, text: [...words].reverse().join(" ") });
      expect(found).toMatchObject({ flights: [only], isApproximate: false });
    }),
    { seed: 4 },
  );
});

test.each([
  ["Переславль, Плещеёво озеро", "ПЛЕЩЕЕВО"],
  ["Μετέωρα, κάμπος", "ΚΑΜΠΟΣ μετεωρα"],
  ["Göreme, Kızılçukur", "KIZILCUKUR"],
  ["Đà Lạt", "da lat"],
  ["الأُقْصُر مع الفجر", "الفجر، الاقصر"],
  ["גִּלְבּוֹעַ", "גלבוע"],
  ["Lande\u00adwiese", "landewiese"],
  ["ﾊﾞﾙｰﾝ", "バルーン"],
  ["열기구 축제", "축제"],
])("%j is found exactly by %j", (notes, text) => {
  const only = flight("only", "2026-06-14T06:00", { notes });
  const found = createSearch([only])({ ...EVERY_FLIGHT, text });
  expect(found).toMatchObject({ flights: [only], isApproximate: false });
});

test("an excerpt of notes without spaces starts at the match", () => {
  const notes = `${"バルーンで風が弱く".repeat(20)}嘉瀬川に着陸`;
  expect(matchExcerpt(flight("saga", "2026-11-01T07:00", { notes }), ["嘉瀬川"])).toBe(
    "… 嘉瀬川に着陸",
  );
});
