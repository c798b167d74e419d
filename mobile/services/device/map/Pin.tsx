import { memo, useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker, MapViewProps } from "../../../types/map";
import { fromLatLng, toLatLng } from "./regions";

const DRAWING_MS = 500;

type Props = {
  marker: MapMarker;
  order: number;
  onPress: MapViewProps["onMarkerPress"];
  onDrag: MapViewProps["onMarkerDrag"];
};

export const Pin = memo(function Pin({ marker, order, onPress, onDrag }: Props) {
  const { id, size, anchor, faceKey } = marker;
  // While it tracks changes, Google's map copies the face to a bitmap on every frame.
  const [drawnKey, setDrawnKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(faceKey), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [faceKey]);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      accessibilityLabel={marker.label}
      zIndex={order}
      // Google reads the first, and Apple the second.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      tracksViewChanges={drawnKey !== faceKey}
      draggable={marker.draggable ?? false}
      stopPropagation
      onPress={() => onPress?.(id)}
      onDragEnd={({ nativeEvent }) => onDrag?.(id, fromLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={size}>
        {marker.face}
      </View>
    </Marker>
  );
});
