import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { PaperProvider, Portal } from "react-native-paper";
import { ConfirmDialog } from "../components/shell/ConfirmDialog";
import { Toasts } from "../components/shell/Toasts";
import { DataCacheProvider } from "../providers/DataCacheProvider";
import { usePalette } from "../theme/palette";
import { paperTheme } from "../theme/paper";

export { ScreenCrash as ErrorBoundary } from "../components/shell/ScreenCrash";

// Home lies beneath a screen that a link opened.
export const unstable_settings = { anchor: "index" };

const Layout = () => {
  const palette = usePalette();
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <DataCacheProvider>
      <PaperProvider theme={theme}>
        <StatusBar style="light" />
        {/* Sheets and dialogs get a host of their own, so that toasts show above them. */}
        <Portal.Host>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: palette.skyBottom },
            }}
          >
            <Stack.Screen name="index" />
            <Stack.Screen
              name="preflight"
              options={{
                presentation: "containedTransparentModal",
                animation: "none",
                contentStyle: { backgroundColor: "transparent" },
              }}
            />
          </Stack>
          <ConfirmDialog />
        </Portal.Host>
        <Toasts />
      </PaperProvider>
    </DataCacheProvider>
  );
};

export default Layout;
