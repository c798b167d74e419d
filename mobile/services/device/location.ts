import { MINUTE_MS, SECOND_MS } from "@crownline/core/time";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import type { LocationAccess, LocationSource } from "../../types/sensors";
import type { Watchable } from "../../types/system";
import { startLocationTask, stopLocationTask } from "./locationTask";

const RECENT_MS = 5 * MINUTE_MS;
const PATIENCE_MS = 8 * SECOND_MS;

const findLocation = async () =>
  (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
  (await Promise.race([
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
    new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null)),
  ]));

export const createLocationSource = (inFront: Watchable<boolean>): LocationSource => {
  let asked = false;

  const access = async (): Promise<LocationAccess> => {
    if (!(await Location.hasServicesEnabledAsync())) return "switchedOff";
    const { status, granted, canAskAgain, android, ios } =
      await Location.getForegroundPermissionsAsync();
    // Asking again works once an "only this time" has run out, which Android calls "denied".
    if (status === Location.PermissionStatus.UNDETERMINED && Platform.OS === "ios")
      return "notAsked";
    if (!granted) return canAskAgain && !asked ? "notAsked" : "denied";
    if (android?.accuracy !== "fine" && ios?.accuracy !== "full") return "approximate";
    return (await Location.getBackgroundPermissionsAsync()).granted ? "always" : "foreground";
  };

  return {
    access,
    requestAccess: async (wanted) => {
      await Location.requestForegroundPermissionsAsync();
      asked = true;
      if (wanted === "always" && (await access()) === "foreground")
        await Location.requestBackgroundPermissionsAsync();
      return access();
    },
    openSystemSettings: async () =>
      Platform.OS === "android" && (await access()) === "switchedOff"
        ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : Linking.openSettings(),
    startTracking: () => startLocationTask(inFront),
    stopTracking: stopLocationTask,
    currentPosition: async () => {
      // It throws without permission, and with location switched off.
      const found = await findLocation().catch(() => null);
      return found && { lat: found.coords.latitude, lon: found.coords.longitude };
    },
  };
};
