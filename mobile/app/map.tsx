import { Stack } from "expo-router";
import { LiveMap } from "../components/live/LiveMap";

const MapScreen = () => (
  <>
    {/* iOS would take a glove that slides right, anywhere on the screen, for a swipe back. */}
    <Stack.Screen options={{ gestureEnabled: false }} />
    <LiveMap />
  </>
);

export default MapScreen;
