import * as Notifications from "expo-notifications";
import { Platform, Vibration } from "react-native";
import type { PilotAlerts } from "../../types/system";

const CHANNEL = "flight";
// One identifier, so that a new alert replaces the last.
const ALERT = "flight-alert";
const BUZZES_MS = [0, 600, 300, 600, 300, 600];

const openChannel = async () => {
  if (Platform.OS !== "android") return null;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Flight alerts",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: BUZZES_MS,
  });
  return { channelId: CHANNEL };
};

export const alerts: PilotAlerts = {
  requestPermission: async () => {
    // Android shows its question only once a channel exists.
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  raise: async (alert) => {
    Vibration.vibrate(BUZZES_MS);
    await Notifications.scheduleNotificationAsync({
      identifier: ALERT,
      // Dawn flights land while a Sleep focus is still on.
      content: { ...alert, sound: true, interruptionLevel: "timeSensitive" },
      trigger: await openChannel(),
    });
  },
  clear: () => Notifications.dismissNotificationAsync(ALERT),
};
