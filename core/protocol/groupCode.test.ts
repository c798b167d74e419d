import { isGroupCode, normaliseGroupCode } from "./groupCode";

test.each(["Château-26", " château 26 ", "CHÂTEAU–26", "cha\u0302teau２６"])(
  "%j is CHÂTEAU26",
  (typed) => {
    expect(normaliseGroupCode(typed)).toBe("CHÂTEAU26");
  },
);

test.each([
  ["abcd", true],
  ["佐賀2026", true],
  ["a".repeat(32), true],
  ["a".repeat(33), false],
  ["a-b-c", false],
  ["fiesta!", false],
  ["", false],
])("%j is a group code: %s", (typed, expected) => {
  expect(isGroupCode(typed)).toBe(expected);
});
