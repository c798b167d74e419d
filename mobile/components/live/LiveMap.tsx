import { bearingDeg } from "@crownline/core/flight/geo";
import { steerTo } from "@crownline/core/flight/steering";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFollowCamera } from "../../hooks/useFollowCamera";
import { useOwnPosition } from "../../hooks/useOwnPosition";
import { useReviewAfterStop } from "../../hooks/useReviewAfterStop";
import { useScene } from "../../hooks/useScene";
import { useSetTarget } from "../../hooks/useSetTarget";
import { useSettings } from "../../hooks/useSettings";
import { useSize } from "../../hooks/useSize";
import { useTarget } from "../../hooks/useTarget";
import { useUnits } from "../../hooks/useUnits";
import { COLUMN } from "../../theme/tokens";
import { goBack } from "../../utils/navigation";
import { BaseMap } from "../map/BaseMap";
import { MapButton } from "../map/MapButton";
import { ActionButton } from "../ui/ActionButton";
import { Banners } from "./Banners";
import { FlightActions } from "./FlightActions";
import { GroupSheet } from "./GroupSheet";
import { InstrumentStrip } from "./InstrumentStrip";
import { LandingBanner } from "./LandingBanner";
import { MAP_GAP, MAP_MARGIN } from "./layout";
import { Legend } from "./Legend";
import { balloonMarker, minuteMarker, pilotMarker, targetMarker, youMarker } from "./markers";
import { TargetCard } from "./TargetCard";

const ATTRIBUTION_HEIGHT = 22;
const BALLOON_CLEARANCE = 64;
const TALLEST_LEGEND = 240;

export const LiveMap = () => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { altitude } = useUnits();
  const { bandHeightM } = useSettings();
  const target = useTarget();
  const aiming = useSetTarget();
  const { recording, lineBatches, marks, bands, pilots, steering } = useScene(target);
  const here = useOwnPosition(recording);
  useReviewAfterStop(recording?.flightId);
  const [sheet, setSheet] = useState<"group" | null>(null);
  const [screen, onScreenLayout] = useSize();
  const [top, onTopLayout] = useSize();
  const [middle, onMiddleLayout] = useSize();
  const covered = insets.top + (top?.height ?? 0) + BALLOON_CLEARANCE;
  const view = useFollowCamera(here, Math.max(0, covered - (screen?.height ?? Infinity) / 2));

  const pilotMarkers = useMemo(
    () => pilots.map((pilot) => pilotMarker(pilot, altitude, bandHeightM)),
    [pilots, altitude, bandHeightM],
  );
  const markers = [...pilotMarkers];
  if (target) markers.push(targetMarker(target));
  if (here) {
    markers.push(...marks.map((mark) => minuteMarker(mark, bearingDeg(here, mark.position))));
    markers.push(recording?.latest ? balloonMarker(here) : youMarker(here));
  }

  return (
    <View style={styles.fill} onLayout={onScreenLayout}>
      {isFocused && <StatusBar style="dark" />}
      <BaseMap
        style={StyleSheet.absoluteFill}
        attributionBottom={insets.bottom}
        camera={view.camera}
        lineBatches={lineBatches}
        markers={markers}
        onPan={view.onPan}
        onViewportChange={view.onViewportChange}
        onLongPress={aiming.mutate}
      />
      <View
        style={[
          styles.controls,
          { paddingTop: insets.top + MAP_GAP, paddingBottom: insets.bottom + ATTRIBUTION_HEIGHT },
        ]}
      >
        <View style={styles.stack} onLayout={onTopLayout}>
          {recording && <InstrumentStrip recording={recording} />}
          <View style={styles.row}>
            <MapButton icon="arrow-left" label="Back" onPress={goBack} />
            <View style={[styles.stack, styles.fill]}>
              {recording && (
                <Banners gps={recording.gps} storageFailing={recording.storageFailing} />
              )}
              {target && (
                <TargetCard
                  name={target.name}
                  steering={steering ?? (here && steerTo(here, target, []))}
                  hasWinds={bands.some(({ wind }) => wind)}
                  onClear={() => aiming.mutate(null)}
                />
              )}
            </View>
          </View>
        </View>
        <View style={styles.middle} onLayout={onMiddleLayout}>
          <View style={styles.stack}>
            {recording?.latest && (
              <Legend
                bands={bands}
                altM={recording.latest.altM}
                maxHeight={Math.min(TALLEST_LEGEND, (middle?.height ?? 0) / 2)}
              />
            )}
          </View>
          <View style={styles.stack}>
            <MapButton
              icon="crosshairs-gps"
              label="Recentre"
              highlighted={!view.isFollowing}
              onPress={view.follow}
            />
            {recording && (
              <MapButton
                icon="account-multiple-outline"
                label="Pilots nearby"
                onPress={() => setSheet("group")}
              />
            )}
          </View>
        </View>
        {recording?.stopsAt ? <LandingBanner stopsAt={recording.stopsAt} /> : null}
        {recording ? (
          <FlightActions />
        ) : (
          <ActionButton
            label="Start recording"
            icon="record-circle-outline"
            look="danger"
            onPress={() => router.navigate("/preflight")}
          />
        )}
      </View>
      {sheet === "group" && (
        <GroupSheet
          pilots={pilots}
          here={here}
          onChoose={(centre) => {
            view.lookAt({ centre });
            setSheet(null);
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    ...COLUMN,
    flex: 1,
    gap: MAP_GAP,
    paddingHorizontal: MAP_MARGIN,
    pointerEvents: "box-none",
  },
  stack: { gap: MAP_GAP, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "flex-start", gap: MAP_GAP, pointerEvents: "box-none" },
  middle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
