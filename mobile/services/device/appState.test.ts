import { AppState } from "react-native";
import { watchInFront } from "./appState";

test("is in front whenever the screen can be seen", () => {
  AppState.currentState = "background";
  const listen = jest.spyOn(AppState, "addEventListener");
  const inFront = watchInFront();
  const seen = [inFront.getState()];
  inFront.subscribe((front) => seen.push(front));
  for (const state of ["active", "inactive", "active", "background"])
    listen.mock.lastCall[1](state);
  expect(seen).toEqual([false, true, false]);
});
