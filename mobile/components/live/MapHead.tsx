import { steerTo } from "@crownline/core/flight/steering";
import type { Position } from "@crownline/core/flight/track";
import type { Target } from "@crownline/core/records/target";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useSetTarget } from "../../hooks/live/useSetTarget";
import type { Scene } from "../../services/scene/scene";
import { SHADOW } from "../../theme/tokens";
import { goBack } from "../../utils/navigation";
import { MapButton } from "../map/MapButton";
import { canRecord, LocationNotice } from "../preflight/LocationNotice";
import { Notice } from "../ui/Notice";
import { Banners } from "./Banners";
import { InstrumentStrip } from "./InstrumentStrip";
import { MAP_GAP } from "./layout";
import { MapHint } from "./MapHint";
import { TargetCard } from "./TargetCard";

type Props = {
  scene: Scene;
  here: Position | null;
  target: Target | null;
  hidesShapes: boolean;
  messagesHeight: number;
};

/** The instruments, the way back, and beside it whatever needs saying. */
export const MapHead = ({
  scene: { recording, steering, bands },
  here,
  target,
  hidesShapes,
  messagesHeight,
}: Props) => {
  const isLocated = canRecord(useLocationAccess());
  const aiming = useSetTarget();
  const isAtEase = recording
    ? recording.phase === "waiting" && recording.gps === "good"
    : isLocated;
  return (
    <>
      {recording && <InstrumentStrip recording={recording} />}
      <View style={styles.row}>
        <MapButton icon="arrow-left" label="Back" onPress={goBack} />
        <View style={styles.beside}>
          <ScrollView
            tabIndex={0}
            bounces={false}
            style={[styles.messages, { maxHeight: messagesHeight }]}
            contentContainerStyle={styles.list}
          >
            {recording ? (
              <Banners gps={recording.gps} storageFailing={recording.storageFailing} />
            ) : (
              !isLocated && <LocationNotice style={SHADOW} />
            )}
            {target && !recording?.stopsAt && (
              <TargetCard
                name={target.name}
                steering={steering ?? (here && steerTo(here, target, []))}
                hasWinds={bands.some(({ wind }) => wind)}
                onClear={() => aiming.mutate(null)}
              />
            )}
            {hidesShapes ? (
              <Notice
                icon="magnify-plus-outline"
                title="Zoom in to see every overlay shape"
                style={SHADOW}
              />
            ) : (
              isAtEase &&
              !target && <MapHint title={recording ? "Waiting for take-off" : "Not recording"} />
            )}
          </ScrollView>
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: MAP_GAP,
    pointerEvents: "box-none",
  },
  beside: { flex: 1, alignSelf: "stretch", pointerEvents: "box-none" },
  // Scrolls if all goes wrong at once, so that Stop stays on screen. The margin is for shadows.
  messages: { flexGrow: 0, margin: -MAP_GAP },
  list: { gap: MAP_GAP, padding: MAP_GAP },
});
