import { readTypedNumber } from "./typedNumbers";

test.each([
  ["2.5", 2.5],
  ["2,5", 2.5],
  [",5", 0.5],
  ["15.", 15],
  [" 250 ", 250],
  ["29.92", 29.92],
  ["0.500", 0.5],
  ["1,500", 1500],
  ["1.500", 1500],
  ["1 500", 1500],
  ["2’600", 2600],
  ["1,050,000", 1_050_000],
  ["1,013.25", 1013.25],
  ["1.013,25", 1013.25],
  ["1013,250", 1013.25],
  ["-10", -10],
  ["−10,5", -10.5],
  ["+7", 7],
  ["１５", 15],
])("reads %p as %p", (typed, value) => expect(readTypedNumber(typed)).toBe(value));

test.each(["abc", "1,5,0", "1.500.5", "-", "1e3", "0x10", "Infinity", "12 kg"])(
  "%p is no number",
  (typed) => expect(readTypedNumber(typed)).toBeNaN(),
);

test("an empty field is not zero", () => expect(readTypedNumber("  ")).toBeNull());
