import type { Position } from "@crownline/core/flight/track";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBaseLayers } from "../../hooks/tiles/useBaseLayers";
import { useFollowCamera } from "../../hooks/live/useFollowCamera";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useOverlayRequest } from "../../hooks/overlays/useOverlayRequest";
import { useOwnPosition } from "../../hooks/live/useOwnPosition";
import { useReviewAfterStop } from "../../hooks/recording/useReviewAfterStop";
import { useScene } from "../../hooks/live/useScene";
import { useSetTarget } from "../../hooks/live/useSetTarget";
import { useSize } from "../../hooks/useSize";
import { useTarget } from "../../hooks/live/useTarget";
import { COLUMN } from "../../theme/tokens";
import { ShapeCard } from "../overlays/ShapeCard";
import type { TappedShape } from "../overlays/tappedShape";
import { useOverlayShapes } from "../overlays/useOverlayShapes";
import { canRecord } from "../preflight/LocationNotice";
import { ActionButton } from "../ui/ActionButton";
import { FlightActions } from "./FlightActions";
import { LandingBanner } from "./LandingBanner";
import { MAP_GAP, MAP_MARGIN } from "./layout";
import { MapHead } from "./MapHead";
import { MapTools } from "./MapTools";
import { SceneMap } from "./SceneMap";

const ATTRIBUTION_HEIGHT = 22;
/** Between the lowest banner and the followed balloon's basket. */
const BALLOON_CLEARANCE = 68;
const MESSAGES_SHARE = 0.36;
const SMALLEST_HEIGHT = 640;

export const LiveMap = () => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { mapType } = useBaseLayers();
  const access = useLocationAccess();
  const target = useTarget();
  const aiming = useSetTarget();
  const scene = useScene(target);
  const { recording } = scene;
  const here = useOwnPosition(recording);
  const overlays = useOverlayShapes(here);
  const [tapped, setTapped] = useState<TappedShape | null>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const [screen, onScreenLayout] = useSize();
  const [head, onHeadLayout] = useSize();
  const height = screen?.height ?? SMALLEST_HEIGHT;
  const covered = insets.top + (head?.height ?? 0) + BALLOON_CLEARANCE;
  const view = useFollowCamera(here, Math.max(0, covered - height / 2));
  useOverlayRequest(view.lookAt);
  useReviewAfterStop(recording?.flightId);

  const steerTo = (position: Position, name = "Target") => {
    setTapped(null);
    aiming.mutate({ ...position, name });
  };

  return (
    <View style={styles.fill} onLayout={onScreenLayout}>
      {isFocused && mapType === "open" && <StatusBar style="dark" />}
      <SceneMap
        scene={scene}
        overlays={overlays}
        here={here}
        target={target}
        chosenId={chosenId}
        zoom={view.zoom}
        camera={view.camera}
        onPan={view.onPan}
        onViewportChange={(viewport) => {
          view.onViewportChange(viewport);
          overlays.onViewportChange(viewport);
        }}
        onPress={(position) => setTapped(overlays.shapeAt(position))}
        onMarkerPress={(id) => {
          setChosenId(id);
          setTapped(overlays.shapeOfMarker(id));
        }}
        onLongPress={steerTo}
      />
      <View
        style={[
          styles.controls,
          { paddingTop: insets.top + MAP_GAP, paddingBottom: insets.bottom + ATTRIBUTION_HEIGHT },
        ]}
      >
        <View style={[styles.stack, styles.head]} onLayout={onHeadLayout}>
          <MapHead
            scene={scene}
            here={here}
            target={target}
            hidesShapes={overlays.isPartial}
            messagesHeight={height * MESSAGES_SHARE}
          />
        </View>
        <MapTools
          scene={scene}
          here={here}
          isFollowing={view.isFollowing}
          onFollow={view.follow}
          onChoosePilot={({ pilotId, position }) => {
            setChosenId(pilotId);
            view.lookAt({ centre: position });
          }}
        />
        <View style={styles.stack}>
          {recording?.stopsAt ? (
            <LandingBanner stopsAt={recording.stopsAt} />
          ) : (
            tapped && (
              <ShapeCard
                shape={tapped}
                action={
                  <ActionButton
                    label="Steer here"
                    icon="target"
                    look="tint"
                    onPress={() => steerTo(tapped.position, tapped.name)}
                  />
                }
                onClose={() => setTapped(null)}
              />
            )
          )}
          {recording ? (
            <FlightActions flightId={recording.flightId} />
          ) : (
            <ActionButton
              label="Start recording"
              icon="record-circle-outline"
              look="danger"
              disabled={!canRecord(access)}
              onPress={() => {
                view.follow();
                router.navigate("/preflight");
              }}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flex: 1, gap: MAP_GAP, paddingHorizontal: MAP_MARGIN, pointerEvents: "box-none" },
  stack: { ...COLUMN, gap: MAP_GAP, pointerEvents: "box-none" },
  head: { flexShrink: 1 },
});
