import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { NativeViewsProvider } from "../../providers/NativeViewsProvider";
import { RuntimeProvider } from "../../providers/RuntimeProvider";
import type { Runtime } from "../../services/runtime";
import { FONT_FILES } from "../../theme/fonts";
import type { NativeViews } from "../../types/views";
import { ActionButton } from "../ui/ActionButton";
import { Screen } from "../ui/Screen";
import { Sky } from "../ui/Sky";
import { StateCard } from "../ui/StateCard";
import { routes } from "./routes";

type Props = { openRuntime: () => Promise<Runtime>; views: NativeViews };

/** The whole app. Each entry point renders it, with its own phone behind `openRuntime`. */
export const Crownline = ({ openRuntime, views }: Props) => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [runtime, setRuntime] = useState<Runtime | "opening" | "failed">("opening");
  const open = useCallback(
    () => void openRuntime().then(setRuntime, () => setRuntime("failed")),
    [openRuntime],
  );
  useEffect(open, [open]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {runtime === "failed" ? (
          <Screen>
            <StatusBar style="light" />
            <StateCard
              icon="database-alert-outline"
              title="Could not open your logbook"
              hint="Nothing has been changed. Free some space on the phone, then try again."
            >
              <ActionButton label="Try again" icon="refresh" onPress={open} />
            </StateCard>
          </Screen>
        ) : runtime === "opening" || !(fontsLoaded || fontError) ? (
          <Sky />
        ) : (
          <RuntimeProvider runtime={runtime}>
            <NativeViewsProvider value={views}>
              <ExpoRoot context={routes} />
            </NativeViewsProvider>
          </RuntimeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
