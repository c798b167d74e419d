import { boundsOf, travel } from "@crownline/core/flight/geo";
import type { Position, TrackSample } from "@crownline/core/flight/track";
import { useMemo } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useSettings } from "../../hooks/settings/useSettings";
import { BaseMap } from "../map/BaseMap";
import { trackBatches } from "../map/trackLines";
import { dotMarker } from "./dotMarker";

// A tethered flight still shows the fields around it.
const LEAST_VIEW_M = 250;

type Props = {
  /** Take-off to landing. The map is redrawn whenever this is a new array. */
  track: readonly TrackSample[];
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  /** Lets the pilot pan and zoom. */
  movable?: boolean;
  cursor?: Position | undefined;
};

/** Draws nothing without a track. */
export const FlightMap = ({ track, style, movable, cursor }: Props) => {
  const { bandHeightM } = useSettings();
  const scene = useMemo(() => {
    const [first, last] = [track[0], track.at(-1)];
    if (!first || !last) return null;
    const around = [45, 225].map((degrees) => travel(first, degrees, LEAST_VIEW_M));
    const bounds = boundsOf([...track, ...around]);
    return {
      camera: bounds ? { bounds, padding: 24 } : { centre: first },
      lineBatches: trackBatches(track, bandHeightM),
      markers: [dotMarker("Take-off", first, "good"), dotMarker("Landing", last, "ink")],
    };
  }, [track, bandHeightM]);

  if (!scene) return null;
  const markers = cursor
    ? [...scene.markers, dotMarker("Balloon", cursor, "primary")]
    : scene.markers;
  return <BaseMap {...scene} markers={markers} fixed={!movable} style={style} />;
};
