import { formatQuantity } from "@crownline/core/display/figures";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { bandAt, colourOfBand } from "@crownline/core/flight/bands";
import { lonNear } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import { TILE_PIXELS, toWorld } from "@crownline/core/map/mercator";
import { useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useSettings } from "../../hooks/settings/useSettings";
import { useUnits } from "../../hooks/settings/useUnits";
import { type PilotInView, STALE_COLOUR } from "../../services/scene/groupFlights";
import { DOT, placeTags, TAG, type TagPlace } from "../../services/scene/tagPlaces";
import { FONT } from "../../theme/tokens";
import type { MapMarker } from "../../types/map";
import { Dot } from "./markers";

const CHARACTER_WIDTH = 8;
const WIDEST_NAME = 120;

type Described = { pilot: PilotInView; reading: string; colour: string; tagWidth: number };

const pilotMarker = (described: Described, place: TagPlace): MapMarker => {
  const { pilot, reading, colour, tagWidth } = described;
  const { pilotId: id, name, position, stale } = pilot;
  const label = `${name}, ${reading}${stale ? ", no recent position" : ""}`;
  const dot = <Dot colour={colour} />;
  if (place === "hidden") {
    return {
      id,
      position,
      label,
      face: dot,
      faceKey: colour,
      size: DOT,
      anchor: { x: 0.5, y: 0.5 },
    };
  }

  const size = { width: tagWidth, height: TAG.height + TAG.gap + DOT.height };
  const dotY = DOT.height / 2 / size.height;
  return {
    id,
    position,
    label,
    face: (
      <View style={[styles.pilot, size, place === "below" && styles.upturned]}>
        <View style={styles.tag}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.name, stale && styles.stale]}
          >
            {name}
          </Text>
          <Text allowFontScaling={false} style={[styles.reading, stale && styles.stale]}>
            {reading}
          </Text>
        </View>
        {dot}
      </View>
    ),
    faceKey: `${label} ${colour} ${place}`,
    size,
    anchor: { x: 0.5, y: place === "below" ? dotY : 1 - dotY },
  };
};

type Outlook = { here: Position | null; zoom: number; chosenId: string | null };

/** A dot for each of the group, with a name and altitude where there is room. The chosen one is last. */
export const usePilotMarkers = (
  pilots: readonly PilotInView[],
  { here, zoom, chosenId }: Outlook,
): MapMarker[] => {
  const { altitude } = useUnits();
  const { bandHeightM } = useSettings();
  const described = useMemo(
    () =>
      pilots
        .map((pilot) => {
          const { name, position, status, stale } = pilot;
          const reading = status === "landed" ? "landed" : formatQuantity(position.altM, altitude);
          const nameWidth = Math.min(WIDEST_NAME, name.length * CHARACTER_WIDTH);
          return {
            pilot,
            reading,
            colour: stale ? STALE_COLOUR : colourOfBand(bandAt(position.altM, bandHeightM)),
            tagWidth: nameWidth + (reading.length + 2) * CHARACTER_WIDTH,
            isChosen: pilot.pilotId === chosenId,
          };
        })
        .sort((a, b) => Number(a.isChosen) - Number(b.isChosen)),
    [pilots, altitude, bandHeightM, chosenId],
  );

  const origin = here ?? { lat: 0, lon: 0 };
  const basket = toWorld(origin);
  const scale = TILE_PIXELS * 2 ** zoom;
  // As text, so that a fix which moves no tag redraws no marker.
  const layout = placeTags(
    described.map(({ pilot: { position }, tagWidth, isChosen }) => {
      const { x, y } = toWorld({ lat: position.lat, lon: lonNear(position.lon, origin.lon) });
      return { x: (x - basket.x) * scale, y: (y - basket.y) * scale, tagWidth, isChosen };
    }),
  ).join();

  return useMemo(() => {
    const places = layout.split(",") as TagPlace[];
    return described.map((each, index) => pilotMarker(each, places[index] ?? "hidden"));
  }, [described, layout]);
};

// The map is pale in dark mode too.
const styles = StyleSheet.create({
  pilot: { alignItems: "center", gap: TAG.gap },
  upturned: { flexDirection: "column-reverse" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    height: TAG.height,
    paddingHorizontal: 8,
    borderRadius: TAG.height / 2,
    borderWidth: 1,
    borderColor: LIGHT_PALETTE.rule,
    backgroundColor: LIGHT_PALETTE.card,
  },
  name: { flexShrink: 1, fontFamily: FONT.semiBold, fontSize: 13, color: LIGHT_PALETTE.ink },
  reading: { flexShrink: 0, fontFamily: FONT.bold, fontSize: 13, color: LIGHT_PALETTE.primary },
  stale: { color: LIGHT_PALETTE.muted },
});
