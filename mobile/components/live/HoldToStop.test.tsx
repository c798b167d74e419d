import { act, render, screen } from "@testing-library/react-native";
import { openQuestion } from "../../utils/confirm";
import { HoldToStop } from "./HoldToStop";

jest.mock("../ui/Icon", () => ({ Icon: () => null }));
jest.useFakeTimers();

const FRAME = { width: 160, height: 56, pageX: 190, pageY: 560 };
const currentTarget = {
  measure: (done) => done(0, 0, FRAME.width, FRAME.height, FRAME.pageX, FRAME.pageY),
};

const onStop = jest.fn();
const send = (handler, { right = 0, up = 0 } = {}) =>
  act(() => {
    const nativeEvent = { pageX: 270 + right, pageY: 588 - up };
    screen.getByRole("button").props[handler]({ currentTarget, nativeEvent, persist() {} });
  });
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  onStop.mockClear();
  render(<HoldToStop busy={false} onStop={onStop} />);
});

test("a glove that wanders past the button's edge still stops after 2 s", () => {
  send("onResponderGrant");
  for (const slide of [{ right: 30 }, { up: 60 }, { right: -110 }]) {
    send("onResponderMove", slide);
    wait(650);
  }
  expect(onStop).not.toHaveBeenCalled();
  wait(5000);
  expect(onStop).toHaveBeenCalledTimes(1);
});

test.each([
  ["lets go", "onResponderRelease"],
  ["slides well away", "onResponderMove"],
])("a finger that %s before 2 s stops nothing", (_, handler) => {
  send("onResponderGrant");
  wait(1900);
  send(handler, { up: 200 });
  wait(5000);
  expect(onStop).not.toHaveBeenCalled();
});

test("a brush as the screen goes off stops nothing when the timers thaw together", () => {
  send("onResponderGrant");
  send("onResponderTerminate");
  send("onTouchCancel");
  wait(60_000);
  expect(onStop).not.toHaveBeenCalled();
});

test.each(["onAccessibilityAction", "onAccessibilityTap"])(
  "a screen reader's %s asks first",
  async (handler) => {
    for (const agrees of [false, true]) {
      send(handler);
      await act(async () => openQuestion.getState()?.answer(agrees));
      expect(onStop).toHaveBeenCalledTimes(Number(agrees));
    }
  },
);
