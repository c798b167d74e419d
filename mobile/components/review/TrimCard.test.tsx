import { act, render, screen } from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { TrimCard } from "./TrimCard";

jest.mock("../ui/Icon", () => ({ Icon: () => null }));
jest.mock("../../hooks/settings/useSettings", () => ({
  useSettings: () => ({ units: "metric", bandHeightM: 100 }),
}));
// A pixel a second, within the profile's insets.
jest.mock("../../hooks/useSize", () => ({ useSize: () => [{ width: 308, height: 112 }] }));

const POINTS = Array.from({ length: 301 }, (_, second) => ({ t: second * 1000, altM: second }));
const TIMES = { takeoffAt: 60_000, landingAt: 240_000 };

test.each([
  [0, 40, { takeoffAt: 100_000, landingAt: 240_000 }],
  [0, 500, { takeoffAt: 239_000, landingAt: 240_000 }],
  [1, 500, { takeoffAt: 60_000, landingAt: 300_000 }],
])("marker %i, dragged by %i pixels, gives %j", (marker, pixels, times) => {
  const onChange = jest.fn();
  render(<TrimCard points={POINTS} times={TIMES} initial={TIMES} onChange={onChange} />);
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector)[marker].props;
  // Its callbacks set React state, which Reanimated's thread cannot.
  expect(gesture.shouldUseReanimated).toBe(false);

  const moves = [0, 0, pixels / 2, pixels].map((translationX) => ({ translationX }));
  act(() => fireGestureHandler(gesture, moves));
  expect(onChange.mock.calls).toEqual([[times]]);
});
