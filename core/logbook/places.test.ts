import { travel } from "../flight/geo";
import { namesNear } from "./places";

const HERE = { lat: 52.63, lon: -0.7 };
const place = (name, metres) => ({ name, ...travel(HERE, 70, metres) });

test("nearby names are suggested nearest first, each once", () => {
  const places = [place("Top farm", 600), place("showground", 90), place("Showground", 40)];
  expect(namesNear(HERE, places)).toEqual(["Showground", "Top farm"]);
});

test("a place a kilometre away is not suggested", () => {
  expect(namesNear(HERE, [place("Mill field", 1000)])).toEqual([]);
});
