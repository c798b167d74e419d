import { type AreaFrame, boundsInFrame } from "@crownline/core/map/areaFrame";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useFlyingArea } from "../../hooks/tiles/useFlyingArea";
import { useLocate } from "../../hooks/location/useLocate";
import { useSize } from "../../hooks/useSize";
import { useRuntime } from "../../providers/RuntimeProvider";
import { usePalette } from "../../theme/palette";
import { SHADOW } from "../../theme/tokens";
import type { MapCamera, MapViewport } from "../../types/map";
import { BaseMap } from "../map/BaseMap";
import { IconAction } from "../ui/IconAction";
import { Screen } from "../ui/Screen";
import { Words } from "../ui/Words";
import { areaOutline } from "./areaOutlines";
import { DownloadPanel } from "./DownloadPanel";
import { FrameEditor } from "./FrameEditor";

const WHOLE_WORLD = { centre: { lat: 30, lon: 0 }, zoom: 2 };
/** The first rectangle then holds a morning's flight in any direction. */
const REGION_ZOOM = 9.5;
const COUNTRY_ZOOM = 6;
const FIRST_FRAME: AreaFrame = { left: 0.14, top: 0.2, right: 0.86, bottom: 0.8 };

export const NewArea = () => {
  const { card } = usePalette();
  const areas = useStore(useRuntime().tiles.areas);
  const outlines = useMemo(() => areas.map(areaOutline), [areas]);
  const home = useFlyingArea();
  const locating = useLocate();
  const [size, onLayout] = useSize();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [frame, setFrame] = useState(FIRST_FRAME);
  const [isDrawing, setDrawing] = useState(false);
  const [held, setHeld] = useState<MapCamera | null>(null);
  const first = useMemo(() => (home ? { centre: home, zoom: REGION_ZOOM } : WHOLE_WORLD), [home]);
  const isFarOut = viewport !== null && viewport.zoom < COUNTRY_ZOOM;
  const hint = isFarOut ? "Zoom in to where you fly" : "Move the map, or drag a corner";

  const actions = (
    <>
      <IconAction
        icon={isDrawing ? "close" : "selection-drag"}
        label={isDrawing ? "Stop drawing" : "Draw a rectangle"}
        tone="onSky"
        onPress={() => setDrawing(!isDrawing)}
      />
      <IconAction
        icon="crosshairs-gps"
        label="Go to my position"
        tone="onSky"
        disabled={locating.isPending}
        onPress={() =>
          locating.mutate(undefined, {
            onSuccess: (centre) => setHeld({ centre, zoom: REGION_ZOOM }),
          })
        }
      />
    </>
  );

  return (
    <Screen title="Add an area" actions={actions} bare>
      <View style={styles.map} onLayout={onLayout}>
        <BaseMap
          style={StyleSheet.absoluteFill}
          camera={held ?? first}
          polygons={outlines}
          onViewportChange={setViewport}
          // A position that arrives late must not pull the map away.
          onPan={() => setHeld(held ?? first)}
        />
        <View style={[styles.hint, { backgroundColor: card }]}>
          <Words kind="small" centred maxFontSizeMultiplier={1.2}>
            {isDrawing ? "Drag across the map to draw the area" : hint}
          </Words>
        </View>
        {size && (
          <FrameEditor
            frame={frame}
            size={size}
            isDrawing={isDrawing}
            onChange={setFrame}
            onDrawn={() => setDrawing(false)}
          />
        )}
      </View>
      <DownloadPanel bounds={viewport && size && boundsInFrame(frame, viewport, size)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  hint: {
    ...SHADOW,
    alignSelf: "center",
    margin: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 14,
    pointerEvents: "none",
  },
});
