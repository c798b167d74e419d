import { travel } from "../flight/geo";
import { blankFlight } from "../records/flight";
import { MINUTE_MS } from "../time";
import { withReviewDefaults } from "./reviewDefaults";

const spot = (km) => travel({ lat: 52.63, lon: -0.7 }, 90, km * 1000);
const PLACES = [
  { name: "Home", ...spot(0) },
  { name: "Showground", ...spot(2) },
  { name: "Top farm", ...spot(8) },
];

/** Ten minutes at a kilometre a minute, of which the second to the eighth were found to be flown. */
const review = ({ start = "2026-06-14T05:00Z", autoTrim = true, ...fields } = {}) => {
  const minute = (count) => Date.parse(start) + count * MINUTE_MS;
  const recording = Array.from({ length: 11 }, (_, km) => ({
    t: minute(km),
    ...spot(km),
    altM: 90,
  }));
  const flight = {
    ...blankFlight("a", "review", minute(0)),
    takeoffAt: minute(2),
    landingAt: minute(8),
    ...fields,
  };
  const shown = withReviewDefaults(flight, recording, PLACES, autoTrim);
  return {
    ...shown,
    minutes: [shown.takeoffAt, shown.landingAt].map((t) => (t - minute(0)) / MINUTE_MS),
  };
};

test("Review starts at the flight that was found, with the names of its two ends", () => {
  expect(review()).toMatchObject({
    minutes: [2, 8],
    site: "Showground",
    landingPlace: "Top farm",
    night: false,
  });
});

test("with auto-trim off, or no take-off found, the markers start at the ends of the recording", () => {
  expect(review({ autoTrim: false })).toMatchObject({ minutes: [0, 10], site: "Showground" });
  expect(review({ takeoffAt: null, landingAt: null }).minutes).toEqual([0, 10]);
});

test("a name that the pilot typed is kept", () => {
  expect(review({ site: "Main arena" }).site).toBe("Main arena");
});

test("a flight in the dark starts as a night flight", () => {
  expect(review({ start: "2026-01-14T05:00Z" }).night).toBe(true);
});
