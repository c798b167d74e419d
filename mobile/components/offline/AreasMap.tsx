import { middleOf } from "@crownline/core/map/areaFrame";
import { joinBounds } from "@crownline/core/map/paths";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import type { MapMarker } from "../../types/map";
import { BaseMap } from "../map/BaseMap";
import { POINT_ANCHOR, PointFace, pointSize } from "../overlays/PointFace";
import { AREA_COLOURS, areaOutline } from "./areaOutlines";

const nameMarker = ({ id, name, status, bounds }: OfflineArea): MapMarker => ({
  id,
  position: middleOf(bounds),
  label: name,
  face: <PointFace colour={AREA_COLOURS[status]} caption={name} />,
  faceKey: status + name,
  size: pointSize(name),
  anchor: POINT_ANCHOR,
});

/** The map moves whenever `focus` is a new object. */
type Props = { areas: readonly OfflineArea[]; focus: { id: string } | null };

export const AreasMap = ({ areas, focus }: Props) => {
  const scene = useMemo(() => {
    const focused = areas.find(({ id }) => id === focus?.id);
    const bounds = focused?.bounds ?? joinBounds(areas.map((area) => area.bounds));
    return {
      camera: { bounds, padding: 20 },
      polygons: areas.map(areaOutline),
      markers: areas.map(nameMarker),
    };
  }, [areas, focus]);
  return <BaseMap style={styles.map} {...scene} />;
};

const styles = StyleSheet.create({
  map: { height: 190 },
});
