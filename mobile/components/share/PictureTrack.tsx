import { formatNumber } from "@crownline/core/display/figures";
import { MARK } from "@crownline/core/display/mark";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { pictureMap } from "@crownline/core/picture/pictureMap";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { SharedFlight } from "../../services/transfer/sharedFlight";
import { BandedLine } from "../flight/BandedLine";
import { TileMosaic } from "../map/TileMosaic";
import { Mark } from "../ui/Mark";
import { PICTURE } from "./pictureLayout";
import { PictureSky } from "./PictureSky";
import { PictureWords } from "./PictureWords";
import { RangeRings } from "./RangeRings";

// The track is drawn smaller and enlarged, so that its line is bold enough for a feed.
const ENLARGEMENT = 4 / 3;
const DRAWN = { width: PICTURE.width / ENLARGEMENT, height: PICTURE.mapHeight / ENLARGEMENT };
// In zooms. The preview and the full-size copy use the same tiles, on any screen.
const TILE_DETAIL = 1.3;
// It stands on the highest point, and fits the margin round the track.
const BALLOON_HEIGHT = 30;

const { card, good, ink } = LIGHT_PALETTE;

type Props = { shared: SharedFlight; scale: number; onSettled: (() => void) | undefined };

export const PictureTrack = ({
  shared: { track, units, bandHeightM },
  scale,
  onSettled,
}: Props) => {
  const attribution = useStore(useRuntime().tiles.config)?.attribution;
  const [hasTiles, setHasTiles] = useState(false);
  const map = useMemo(
    () => pictureMap(track, DRAWN, bandHeightM, units.distance),
    [track, bandHeightM, units],
  );
  if (!map) return <PictureSky scale={scale} />;

  const { framing, paths, takeoff, highest, landing, scaleBar } = map;
  const size = { width: PICTURE.width * scale, height: PICTURE.mapHeight * scale };
  const zoom = framing.zoom + Math.log2(ENLARGEMENT * scale);
  const tab = { paddingHorizontal: 6 * scale, height: 15 * scale, gap: 4 * scale };
  return (
    <View style={size}>
      <TileMosaic
        framing={{ ...framing, zoom }}
        zoomOffset={framing.zoom + TILE_DETAIL - zoom}
        size={size}
        onSettled={(shown) => {
          setHasTiles(shown === 1);
          onSettled?.();
        }}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size} viewBox={`0 0 ${DRAWN.width} ${DRAWN.height}`}>
          {!hasTiles && <RangeRings size={DRAWN} centre={takeoff} spacing={scaleBar.length} />}
          <BandedLine {...paths} />
          <Circle
            cx={takeoff.x}
            cy={takeoff.y}
            r={5.5}
            fill={good}
            stroke={card}
            strokeWidth={1.8}
          />
          <Circle
            cx={landing.x}
            cy={landing.y}
            r={5.5}
            fill={ink}
            stroke={card}
            strokeWidth={1.8}
          />
        </Svg>
      </View>
      <View
        style={{
          position: "absolute",
          left: (highest.x * ENLARGEMENT - (BALLOON_HEIGHT * MARK.width) / MARK.height / 2) * scale,
          top: (highest.y * ENLARGEMENT - BALLOON_HEIGHT) * scale,
        }}
      >
        <Mark height={BALLOON_HEIGHT * scale} />
      </View>
      <View style={styles.foot}>
        <View style={[styles.tab, tab]}>
          <View
            style={{
              width: scaleBar.length * ENLARGEMENT * scale,
              height: 4 * scale,
              borderColor: ink,
              borderWidth: scale,
              borderTopWidth: 0,
            }}
          />
          <PictureWords size={9 * scale} tone="ink">
            {formatNumber(scaleBar.distance, scaleBar.decimals)} {units.distance.symbol}
          </PictureWords>
        </View>
        {hasTiles && (
          <View style={[styles.tab, tab]}>
            <PictureWords size={9 * scale} tone="ink">
              {attribution}
            </PictureWords>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  tab: { flexDirection: "row", alignItems: "center", backgroundColor: `${card}E0` },
});
