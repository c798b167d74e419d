import { compassWords, navigationUrl } from "./directions";

test.each([
  [0, "north"],
  [355, "north"],
  [44, "north-east"],
  [200, "south-south-west"],
  [290, "west-north-west"],
])("%d° is %s", (degrees, words) => expect(compassWords(degrees)).toBe(words));

test.each([
  ["Linux; Android 15", "geo:-33.90000,151.20000?q=-33.90000,151.20000"],
  ["iPhone; CPU iPhone OS 18_1", "https://maps.apple.com/?daddr=-33.90000,151.20000&dirflg=d"],
  ["Windows NT 10.0", "https://www.google.com/maps/dir/?api=1&destination=-33.90000,151.20000"],
])("on %s, Navigate opens %s", (system, url) =>
  expect(navigationUrl({ lat: -33.9, lon: 151.2 }, `Mozilla/5.0 (${system})`)).toBe(url),
);
