import NetInfo from "@react-native-community/netinfo";
import { watchOnline } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("is offline only when the system says so, and polls nobody", () => {
  const online = watchOnline();
  const after = (isConnected) => {
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    return online.getState();
  };
  expect([null, false, true].map(after)).toEqual([true, false, true]);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
