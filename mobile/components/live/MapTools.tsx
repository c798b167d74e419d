import type { Position } from "@crownline/core/flight/track";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFlightSheet } from "../../hooks/live/useFlightSheet";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useRequestLocation } from "../../hooks/location/useRequestLocation";
import { useSize } from "../../hooks/useSize";
import type { PilotInView } from "../../services/scene/groupFlights";
import type { Scene } from "../../services/scene/scene";
import { TARGET } from "../../theme/tokens";
import { MapButton } from "../map/MapButton";
import { LayersSheet } from "../overlays/LayersSheet";
import { GroupSheet } from "./GroupSheet";
import { MAP_GAP } from "./layout";
import { Legend } from "./Legend";

const COLUMN_HEIGHT = 3 * TARGET.flight + 2 * MAP_GAP;
const LEGEND_SHARE = 0.55;

type Props = {
  scene: Scene;
  here: Position | null;
  isFollowing: boolean;
  onFollow: () => void;
  onChoosePilot: (pilot: PilotInView) => void;
};

/** The legend and the map's buttons, fitted to the room that the banners leave. */
export const MapTools = ({
  scene: { recording, bands, pilots },
  here,
  isFollowing,
  onFollow,
  onChoosePilot,
}: Props) => {
  const access = useLocationAccess();
  const asking = useRequestLocation();
  const [room, onLayout] = useSize();
  const [sheet, setSheet] = useFlightSheet<"layers" | "group">();
  const [folded, setFolded] = useState(false);
  const closeSheet = () => setSheet(null);
  const height = room?.height ?? COLUMN_HEIGHT;
  const isCramped = height < COLUMN_HEIGHT;

  const recentre = () => {
    if (access === "notAsked") asking.mutate("foreground");
    onFollow();
  };
  const lookAtPilot = (pilot: PilotInView) => {
    closeSheet();
    onChoosePilot(pilot);
  };

  return (
    <View style={styles.room} onLayout={onLayout}>
      {recording?.latest && !recording.stopsAt && !isCramped && (
        <Legend
          bands={bands}
          altM={recording.latest.altM}
          maxHeight={height * LEGEND_SHARE}
          folded={folded}
          onFold={setFolded}
        />
      )}
      <View style={[styles.buttons, isCramped && styles.inRow]}>
        <MapButton
          icon="crosshairs-gps"
          label="Recentre"
          highlighted={!isFollowing || access === "notAsked"}
          onPress={recentre}
        />
        <MapButton icon="layers-outline" label="Map layers" onPress={() => setSheet("layers")} />
        {recording && (
          <MapButton
            icon="account-multiple-outline"
            label="Pilots nearby"
            onPress={() => setSheet("group")}
          />
        )}
      </View>
      {sheet === "layers" && <LayersSheet onClose={closeSheet} />}
      {sheet === "group" && (
        <GroupSheet pilots={pilots} here={here} onChoose={lookAtPilot} onClose={closeSheet} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: {
    flex: 1,
    minHeight: TARGET.flight,
    flexDirection: "row",
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  buttons: { gap: MAP_GAP, marginLeft: "auto", pointerEvents: "box-none" },
  inRow: { flexDirection: "row" },
});
