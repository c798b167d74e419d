import * as Notifications from "expo-notifications";
import { Platform, Vibration } from "react-native";
import { alerts } from "./alerts";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const android = Platform.OS === "android";

test("on Android, makes the channel before asking", async () => {
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelsWhenAsked = Notifications.setNotificationChannelAsync.mock.calls.length;
  });
  await alerts.requestPermission();
  expect(channelsWhenAsked).toBe(android ? 1 : 0);
});

test("an alert vibrates, shows at once, and is the one that is cleared", async () => {
  const vibrate = jest.spyOn(Vibration, "vibrate");
  await alerts.raise({ title: "Landing detected", body: "Stopping in 60 s" });
  await alerts.clear();

  const [{ identifier, content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(content).toMatchObject({
    title: "Landing detected",
    body: "Stopping in 60 s",
    sound: true,
  });
  expect(trigger).toEqual(
    android ? { channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] } : null,
  );
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});
