/** Metro serves the app from a port of its own. An exported build is served by the hub itself. */
export const HUB_URL = process.env.EXPO_PUBLIC_HUB_URL ?? location.origin;
