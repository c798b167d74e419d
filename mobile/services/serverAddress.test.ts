import { readServerAddress } from "./serverAddress";

test.each([
  [" Live.Example.org/ ", "https://live.example.org"],
  ["live.example.org:8443", "https://live.example.org:8443"],
  ["http://localhost:3000", "http://localhost:3000"],
  [`https://live.example.org/f/${"a".repeat(32)}?from=chat`, "https://live.example.org"],
  ["", null],
  ["my club", null],
  ["ftp://example.org", null],
  ["pilot@example.org", null],
])("reads %p as %p", (typed, address) => expect(readServerAddress(typed)).toBe(address));
