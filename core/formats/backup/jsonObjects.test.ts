import fc from "fast-check";
import { createJsonObjectReader } from "./jsonObjects";

const readInPieces = (text, size) => {
  const reader = createJsonObjectReader();
  const objects = [];
  for (let start = 0; start < text.length; start += size) {
    objects.push(...reader.read(text.slice(start, start + size)), ...reader.read(""));
  }
  return { objects, isComplete: reader.isComplete() };
};

const awkward = fc.string({ unit: fc.constantFrom(...'{}[]"\\,\né') });
const arrays = fc.array(fc.dictionary(awkward, fc.oneof(awkward, fc.jsonValue())), {
  minLength: 1,
});

test("agrees with JSON.parse, however the text is laid out and cut into pieces", () => {
  fc.assert(
    fc.property(arrays, fc.integer({ min: 1, max: 30 }), fc.nat(2), (array, size, indent) => {
      const text = JSON.stringify(array, null, indent);
      expect(readInPieces(text, size)).toEqual({ objects: JSON.parse(text), isComplete: true });
    }),
    { seed: 12, numRuns: 200 },
  );
});

test("text that stops anywhere short is never complete", () => {
  const text = JSON.stringify([{ a: "]" }, { b: ["}]", {}] }]);
  for (let length = 0; length < text.length; length++) {
    expect(readInPieces(text.slice(0, length), 3).isComplete).toBe(false);
  }
});

test.each(['{"a":1}', "[{}{}]", "[{},1,{}]", "[{}][{}]", '[{"a":}]'])("%s is refused", (text) => {
  expect(() => readInPieces(text, 4)).toThrow();
});
