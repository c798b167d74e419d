import { formatAge, formatDirection, formatQuantity } from "@crownline/core/display/figures";
import { formatRange } from "@crownline/core/display/formatRange";
import { bandAt } from "@crownline/core/flight/bands";
import { bearingDeg, distanceM } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLiveState } from "../../hooks/live/useLiveState";
import { useNow } from "../../hooks/useNow";
import { useSettings } from "../../hooks/settings/useSettings";
import { useUnits } from "../../hooks/settings/useUnits";
import type { PilotInView } from "../../services/scene/groupFlights";
import { GAP, TARGET } from "../../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { BandSwatch } from "./BandSwatch";
import { GroupCodePrompt } from "./GroupCodePrompt";

const STATUS_WORDS = {
  waiting: "On the ground",
  flying: "",
  landed: "Landed",
  ended: "Stopped sharing",
};

type Props = {
  pilots: readonly PilotInView[];
  here: Position | null;
  onChoose: (pilot: PilotInView) => void;
  onClose: () => void;
};

export const GroupSheet = ({ pilots, here, onChoose, onClose }: Props) => {
  const { groupCode, connection } = useLiveState();
  const { bandHeightM } = useSettings();
  const units = useUnits();
  const now = useNow();
  const [editing, setEditing] = useState(false);

  if (editing) return <GroupCodePrompt code={groupCode} onClose={() => setEditing(false)} />;

  const awayM = ({ position }: PilotInView) => (here ? distanceM(here, position) : 0);
  const nobody = !groupCode
    ? "Agree a group code with other pilots to see their tracks, and their winds in the layers that you have not flown."
    : connection === "offline"
      ? `No signal. The pilots of ${groupCode} appear when it returns.`
      : `Nobody else is flying with the code ${groupCode} yet.`;
  return (
    <Sheet
      title="Pilots nearby"
      onClose={onClose}
      footer={
        <ActionButton
          label={groupCode ? "Change or leave group" : "Join a group"}
          look={groupCode ? "tint" : "primary"}
          onPress={() => setEditing(true)}
        />
      }
    >
      {pilots.length === 0 && <Words tone="muted">{nobody}</Words>}
      <View>
        {[...pilots]
          .sort((a, b) => awayM(a) - awayM(b))
          .map((pilot) => {
            const { pilotId, name, position, status, stale } = pilot;
            const altitude = formatQuantity(position.altM, units.altitude);
            const away =
              here &&
              `${formatRange(awayM(pilot), units)} at ${formatDirection(bearingDeg(here, position))}`;
            const detail = [
              STATUS_WORDS[status],
              away,
              `${formatAge(now - position.t)} ago`,
            ].filter(Boolean);
            return (
              <Touchable
                key={pilotId}
                aria-label={[name, altitude, ...detail].join(", ")}
                onPress={() => onChoose(pilot)}
                style={styles.row}
              >
                <BandSwatch
                  band={bandAt(position.altM, bandHeightM)}
                  style={[styles.swatch, stale && styles.faded]}
                />
                <View style={styles.text}>
                  <Words kind="strong" tone={stale ? "muted" : "ink"} numberOfLines={1}>
                    {name}
                  </Words>
                  <Words kind="small" tone="muted">
                    {detail.join(" · ")}
                  </Words>
                </View>
                <Words kind="figure" tone={stale ? "muted" : "primary"}>
                  {altitude}
                </Words>
              </Touchable>
            );
          })}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, minHeight: TARGET.flight },
  swatch: { height: 36 },
  faded: { opacity: 0.3 },
  text: { flex: 1 },
});
