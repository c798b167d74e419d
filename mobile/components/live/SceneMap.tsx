import { bearingDeg } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import type { Target } from "@crownline/core/records/target";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Scene } from "../../services/scene/scene";
import type { MapViewProps } from "../../types/map";
import { BaseMap } from "../map/BaseMap";
import { balloonMarker, minuteMarker, targetMarker, youMarker } from "./markers";
import { usePilotMarkers } from "./usePilotMarkers";

type Drawn = "lineBatches" | "polygons" | "markers";

type Props = Omit<MapViewProps, "mapType" | "tileLayers" | Drawn> & {
  scene: Scene;
  overlays: Required<Pick<MapViewProps, Drawn>>;
  here: Position | null;
  target: Target | null;
  zoom: number;
  /** The marker that was last tapped, or the pilot picked from the list. */
  chosenId: string | null;
};

/** The map under the Live Map's controls: overlays, tracks and everything that marks a place. */
export const SceneMap = ({ scene, overlays, here, target, zoom, chosenId, ...map }: Props) => {
  const { bottom } = useSafeAreaInsets();
  const pilotMarkers = usePilotMarkers(scene.pilots, { here, zoom, chosenId });

  const markers = [
    ...overlays.markers,
    ...(here ? scene.marks.map((mark) => minuteMarker(mark, bearingDeg(here, mark.position))) : []),
    ...pilotMarkers,
  ];
  if (target) markers.push(targetMarker(target));
  if (here) markers.push(scene.recording?.latest ? balloonMarker(here) : youMarker(here));
  return (
    <BaseMap
      {...map}
      style={StyleSheet.absoluteFill}
      attributionBottom={bottom}
      polygons={overlays.polygons}
      lineBatches={overlays.lineBatches.concat(scene.lineBatches)}
      markers={markers}
    />
  );
};
