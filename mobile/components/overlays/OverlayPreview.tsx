import { frameBounds, projector, type Size } from "@crownline/core/map/mercator";
import { positionsOf } from "@crownline/core/map/paths";
import { OPEN_MAP_ATTRIBUTION } from "@crownline/core/map/tileServer";
import type { OverlaySummary, Shape } from "@crownline/core/records/overlay";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { useSize } from "../../hooks/useSize";
import { useRuntime } from "../../providers/RuntimeProvider";
import { usePalette } from "../../theme/palette";
import { Attribution } from "../map/Attribution";
import { TileMosaic } from "../map/TileMosaic";
import { ZONE_FILL_ALPHA } from "./overlayLayers";

const HEIGHT = 124;
const MARGIN = 16;
const CLOSEST_ZOOM = 14;

type Props = { overlay: OverlaySummary };

const Drawing = ({ overlay: { bounds, preview, colour }, size }: Props & { size: Size }) => {
  const inner = { width: size.width - 2 * MARGIN, height: size.height - 2 * MARGIN };
  const framing = frameBounds(bounds, inner, CLOSEST_ZOOM);
  const project = projector(framing, size);
  const trace = (kind: Shape["kind"], ending: string) =>
    preview
      .filter((shape) => shape.kind === kind)
      .map(({ path }) => positionsOf(path).map(project))
      .map(
        (pixels) =>
          `M${pixels.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join("L")}${ending}`,
      )
      .join("");
  return (
    <>
      <TileMosaic framing={framing} size={size} zoomOffset={0.5} />
      <Svg
        {...size}
        stroke={colour}
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={trace("polygon", "Z")} fill={colour + ZONE_FILL_ALPHA} strokeWidth={1.5} />
        <Path d={trace("line", "")} fill="none" strokeWidth={2} />
        <Path d={trace("point", "h0.01")} fill="none" strokeWidth={7} />
      </Svg>
    </>
  );
};

export const OverlayPreview = ({ overlay }: Props) => {
  const { blankMap } = usePalette();
  const config = useStore(useRuntime().tiles.config);
  const [size, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={{ height: HEIGHT, backgroundColor: blankMap }}>
      {size && <Drawing overlay={overlay} size={size} />}
      <Attribution text={config?.attribution ?? OPEN_MAP_ATTRIBUTION} />
    </View>
  );
};
