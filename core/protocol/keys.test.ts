import { hash } from "node:crypto";
import { pilotIdOf, roomIdOf } from "./keys";

test("each id is the start of the SHA-256 of the text before it", () => {
  const writeKey = "000102030405060708090a0b0c0d0e0f";
  const roomId = hash("sha256", writeKey).slice(0, 32);
  expect(roomIdOf(writeKey)).toBe(roomId);
  expect(pilotIdOf(roomId)).toBe(hash("sha256", roomId).slice(0, 16));
});
