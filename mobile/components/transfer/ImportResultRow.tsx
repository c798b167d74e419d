import { formatDuration, formatQuantity } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import type { ImportResult } from "../../services/transfer/importTracks";
import { flownAt, flownMs } from "../../services/transfer/sharedFlight";
import { GAP } from "../../theme/tokens";
import { formatShortDate } from "../../utils/dates";
import { ActionButton } from "../ui/ActionButton";
import { RoundIcon } from "../ui/RoundIcon";
import { Words } from "../ui/Words";

const ICONS = {
  added: { name: "check", tone: "good", ground: "goodTint" },
  toReview: { name: "help", tone: "warning", ground: "warningTint" },
  alreadyLogged: { name: "book-check-outline", tone: "primary", ground: "tint" },
  refused: { name: "alert-circle-outline", tone: "danger", ground: "dangerTint" },
} as const;

const DOUBTS = {
  noTakeoff: "No take-off found",
  drive: "Looks like a drive",
  level: "Hardly climbs, so may not be a flight",
  waitsAlready: "Skipped, as a track of that time waits in Review",
  cutOff: "The file is cut off before the landing",
};

const describe = (result: ImportResult, units: Units): string => {
  if (result.outcome === "refused") return result.reason;
  const { flight } = result;
  const date = formatShortDate(flownAt(flight));
  if (result.outcome === "alreadyLogged") return `${date} · Already in the logbook`;
  if (result.outcome === "toReview") return `${date} · ${DOUBTS[result.doubt]}`;
  return `${date} · ${formatDuration(flownMs(flight))} h · ${formatQuantity(flight.distanceM, units.distance)}`;
};

type Props = { result: ImportResult; onLeave: () => void };

export const ImportResultRow = ({ result, onLeave }: Props) => {
  const units = useUnits();
  return (
    <View style={styles.row}>
      <RoundIcon {...ICONS[result.outcome]} />
      <View accessible style={styles.text}>
        <Words kind="strong" numberOfLines={1} ellipsizeMode="middle">
          {result.fileName}
        </Words>
        <Words kind="small" tone="muted">
          {describe(result, units)}
        </Words>
      </View>
      {result.outcome === "toReview" && (
        <ActionButton
          label="Review"
          look="tint"
          compact
          onPress={() => {
            onLeave();
            router.push(`/flights/${result.flight.id}/review`);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});
