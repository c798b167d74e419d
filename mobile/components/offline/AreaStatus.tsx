import { formatCount, formatNumber } from "@crownline/core/display/figures";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { StyleSheet, View } from "react-native";
import { useAreaCommand } from "../../hooks/tiles/useAreaCommand";
import type { Progress } from "../../services/tiles/areas";
import { GAP } from "../../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { Words } from "../ui/Words";

const PROBLEMS = {
  cancelled: "The download was cancelled.",
  missing: "The map will have gaps until they are downloaded.",
  refused: "The map server refused them. Try again later.",
  noSpace: "The phone ran out of space. Free some first.",
};

const WAITS = {
  forSignal: "Waiting for signal. It carries on by itself.",
  forServer: "The map server is busy. Trying again shortly.",
};

type Props = { area: OfflineArea; progress: Progress | null };

/** The progress of an area that is not ready, or why it stopped. */
export const AreaStatus = ({ area, progress }: Props) => {
  const command = useAreaCommand();
  const { storedCount } = progress ?? area;
  if (area.status === "failed") {
    return (
      <>
        <Notice
          kind="warning"
          title={`${formatCount(area.tileCount - storedCount, "tile")} missing`}
          detail={PROBLEMS[area.problem ?? "missing"]}
        />
        <ActionButton
          label="Resume download"
          icon="download"
          compact
          busy={command.isPending}
          onPress={() => command.mutate((areas) => areas.resume(area.id))}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <View style={styles.progress}>
          <ProgressBar label="Download" fraction={storedCount / area.tileCount} />
          <Words kind="small" tone="muted">
            {formatNumber(storedCount)} of {formatCount(area.tileCount, "tile")}
          </Words>
        </View>
        <ActionButton
          label="Cancel"
          look="tint"
          compact
          busy={command.isPending}
          onPress={() => command.mutate((areas) => areas.cancel(area.id))}
          style={styles.cancel}
        />
      </View>
      {progress && (
        <Words kind="small" tone={progress.waiting ? "warning" : "muted"} aria-live="polite">
          {progress.waiting ? WAITS[progress.waiting] : "Keep Crownline open and the screen on."}
        </Words>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  progress: { flex: 1, gap: 6 },
  cancel: { minWidth: 96 },
});
