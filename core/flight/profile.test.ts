import { BAND_COLOURS } from "./bands";
import { altitudeProfile } from "./profile";

const SIZE = { width: 300, height: 100 };
const track = (altitudes) => altitudes.map((altM, index) => ({ t: index * 1000, altM }));

test("a climb is cut exactly where it crosses into each band", () => {
  const profile = altitudeProfile(track([50, 250]), SIZE, 100, 0);
  expect(profile.bands).toEqual([
    { colour: BAND_COLOURS[0], d: "M0.0 100.0L0.0 100.0L75.0 75.0" },
    { colour: BAND_COLOURS[1], d: "M75.0 75.0L225.0 25.0" },
    { colour: BAND_COLOURS[2], d: "M225.0 25.0L300.0 0.0" },
  ]);
  expect(profile.area).toBe("M0.0 100.0L300.0 0.0V100H0Z");
});

test("a descent below sea level takes the colours of the bands there", () => {
  const colours = altitudeProfile(track([20, -120]), SIZE, 100).bands.map(({ colour }) => colour);
  expect(colours).toEqual([BAND_COLOURS[0], BAND_COLOURS[7], BAND_COLOURS[6]]);
});

test("six hours are thinned to the width, and keep a one-second peak", () => {
  const altitudes = Array.from({ length: 21_600 }, (_, second) => 300 + (second % 7));
  altitudes[9_999] = 900;
  const profile = altitudeProfile(track(altitudes), SIZE, 100);
  expect(profile.line.split("L").length).toBeLessThan(SIZE.width);
  expect([profile.lowestM, profile.highestM]).toEqual([300, 900]);
});

test("a position in the picture gives back its time, and never one outside the track", () => {
  const { xAt, timeAt } = altitudeProfile(track([0, 10, 20, 10, 0]), SIZE, 100);
  expect(timeAt(xAt(2500))).toBeCloseTo(2500);
  expect([timeAt(-50), timeAt(900)]).toEqual([0, 4000]);
});

test("no samples give no profile, and one gives a valid one", () => {
  expect(altitudeProfile([], SIZE, 100)).toBeNull();
  expect(altitudeProfile(track([120]), SIZE, 100).line).toBe("M4.0 96.0");
});
