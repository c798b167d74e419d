import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useBaseLayers } from "../../hooks/tiles/useBaseLayers";
import { useNativeViews } from "../../providers/NativeViewsProvider";
import { usePalette } from "../../theme/palette";
import type { MapViewProps } from "../../types/map";
import { Attribution } from "./Attribution";

type Props = Omit<MapViewProps, "mapType" | "tileLayers"> & {
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  /** Lifts the attribution clear of the home bar. */
  attributionBottom?: number;
};

/** The pilot's chosen map, with downloaded tiles and attribution. Every screen's map is one. */
export const BaseMap = ({ style, attributionBottom = 0, ...map }: Props) => {
  const { MapView } = useNativeViews();
  const { mapType, tileLayers, attribution } = useBaseLayers();
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.blankMap }, style]}>
      <MapView mapType={mapType} tileLayers={tileLayers} {...map} />
      {attribution ? <Attribution text={attribution} bottom={attributionBottom} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
