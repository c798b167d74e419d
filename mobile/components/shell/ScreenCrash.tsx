import { type ErrorBoundaryProps, router } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useRecording } from "../../hooks/recording/useRecording";
import { useRuntime } from "../../providers/RuntimeProvider";
import { ActionButton } from "../ui/ActionButton";
import { Screen } from "../ui/Screen";
import { StateCard } from "../ui/StateCard";

export const ScreenCrash = ({ error, retry }: ErrorBoundaryProps) => {
  const { crashReports } = useRuntime();
  const recording = useRecording((current) => current !== null && current.phase !== "watching");
  useEffect(() => crashReports.report(error, "screen"), [crashReports, error]);

  const goHome = () => {
    router.dismissTo("/");
    return retry();
  };

  return (
    <Screen>
      <View style={styles.top} />
      <StateCard
        icon="alert-circle-outline"
        title="This screen stopped working"
        hint={
          recording
            ? "Your flight is still being recorded."
            : "Your flights and balloons are safe on this phone."
        }
      >
        <ActionButton label="Back to Home" icon="home-outline" onPress={goHome} />
        <ActionButton label="Try again" icon="refresh" look="tint" onPress={retry} />
      </StateCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: { height: 72 },
});
