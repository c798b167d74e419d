import type { Position } from "@crownline/core/flight/track";
import { WIND_LEVELS, type WindLevel } from "@crownline/core/protocol/forecast";
import { MINUTE_MS } from "@crownline/core/time";
import { cellAt, fieldCells } from "@crownline/core/weather/grid";
import { hourAt, startOfHour } from "@crownline/core/weather/hours";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useForecast } from "../../hooks/weather/useForecast";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useNow } from "../../hooks/useNow";
import { useSettled } from "../../hooks/useSettled";
import { useUnits } from "../../hooks/settings/useUnits";
import { useWeatherCamera } from "../../hooks/weather/useWeatherCamera";
import { useWindField } from "../../hooks/weather/useWindField";
import { usePalette } from "../../theme/palette";
import { COLUMN, GAP, SHADOW } from "../../theme/tokens";
import type { MapViewport } from "../../types/map";
import { launchParams } from "../../utils/launchParams";
import { BaseMap } from "../map/BaseMap";
import { ActionButton } from "../ui/ActionButton";
import { Icon } from "../ui/Icon";
import { IconAction } from "../ui/IconAction";
import { Screen } from "../ui/Screen";
import { Segments } from "../ui/Segments";
import { ArrowsNotice, CachedNotice } from "./CachedNotice";
import { Crosshair } from "./Crosshair";
import { MapCaption } from "./MapCaption";
import { NoForecast } from "./NoForecast";
import { SpotSummary } from "./SpotSummary";
import { StatusRow } from "./StatusRow";
import { Provenance } from "./Provenance";
import { TimeSlider } from "./TimeSlider";
import { windMarkers } from "./windMarkers";
import { describeArrows, nameLevel, placeLevel } from "./windWords";

/** Places that are only passed on the way to another cost no quota. */
const MAP_REST_MS = 500;

export const WeatherMap = () => {
  const palette = usePalette();
  const units = useUnits();
  const access = useLocationAccess();
  const { bottom } = useSafeAreaInsets();
  const now = useNow(MINUTE_MS / 2);
  const { camera, locating, located, keepView, zoomInOn, goToPilot } = useWeatherCamera();

  const [level, setLevel] = useState<WindLevel>("10m");
  const [chosenTime, setChosenTime] = useState(0);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const from = startOfHour(now);
  const t = Math.max(chosenTime, from);

  const view = useSettled(viewport, MAP_REST_MS);
  const cells = view && fieldCells(view.bounds);
  const spotCell = view && cells && cellAt(view.centre);
  const spot = useForecast(spotCell);
  // On a weak signal the one small forecast comes first, and the arrows after it.
  const { field, fieldFailed } = useWindField(cells ?? [], !spot.busy && !spot.error);
  // A close view can fall between the grid's points. Its one arrow then stands in the middle.
  const loneArrowAt = view && cells?.length === 0 ? view.centre : null;
  const markers = useMemo(() => {
    const shown = loneArrowAt && spot.forecast ? [{ ...spot.forecast, ...loneArrowAt }] : field;
    return windMarkers(shown ?? [], { t, level, units });
  }, [field, spot.forecast, loneArrowAt, t, level, units]);
  const hour = spot.forecast ? hourAt(spot.forecast, t) : undefined;

  const openTable = (place: Position | null | undefined) =>
    place && router.navigate({ pathname: "/weather/hourly", params: launchParams({ place, t }) });

  const status = () => {
    if (spot.forecast)
      return <SpotSummary hour={hour} level={level} onOpenTable={() => openTable(spotCell)} />;
    if (spotCell) return <NoForecast state={spot} />;
    return (
      <StatusRow
        symbol={<Icon name="map-search-outline" />}
        headline={
          locating || !view
            ? "Finding your position"
            : located
              ? "Zoom in for the winds"
              : "Choose a place"
        }
        detail="Move or tap the map to reach your site."
      />
    );
  };

  return (
    <Screen
      title="Weather"
      actions={
        <IconAction
          icon="crosshairs-gps"
          label="Go to my position"
          tone="onSky"
          onPress={goToPilot}
        />
      }
      bare
    >
      <View style={[styles.fill, { backgroundColor: palette.blankMap }]}>
        {camera && (
          <BaseMap
            style={styles.fill}
            camera={camera}
            markers={markers}
            onViewportChange={setViewport}
            onPan={keepView}
            onPress={(place) =>
              viewport &&
              (fieldCells(viewport.bounds) ? openTable(place) : zoomInOn(place, viewport.zoom))
            }
            onMarkerPress={(id) => openTable(markers.find((marker) => marker.id === id)?.position)}
          />
        )}
        {spotCell && !loneArrowAt && <Crosshair />}
        {access === "notAsked" && (
          <ActionButton
            label="Use my position"
            icon="crosshairs-gps"
            look="raised"
            onPress={goToPilot}
            style={styles.invitation}
          />
        )}
        <View style={styles.overMap}>
          <MapCaption
            t={t}
            thisHour={t === from}
            arrows={markers.length > 0 ? describeArrows(level, hour, units) : null}
          />
          {spotCell && <CachedNotice state={spot} cell={spotCell} now={now} style={SHADOW} />}
          <ArrowsNotice
            field={field ?? []}
            spot={spot.forecast}
            failed={fieldFailed}
            now={now}
            style={SHADOW}
          />
        </View>
      </View>
      <View style={[SHADOW, { backgroundColor: palette.card, paddingBottom: bottom + 8 }]}>
        <View style={styles.panel}>
          {status()}
          <Segments
            label="Level"
            options={WIND_LEVELS.map((value) => ({
              value,
              label: nameLevel(value, units),
              detail: placeLevel(value, hour, units),
            }))}
            value={level}
            onChange={setLevel}
          />
          <TimeSlider from={from} t={t} place={spotCell} onChange={setChosenTime} />
          <Provenance forecast={spot.forecast} now={now} />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overMap: { ...COLUMN, position: "absolute", top: 0, padding: 8, gap: 8, pointerEvents: "none" },
  invitation: { position: "absolute", bottom: 28, alignSelf: "center" },
  panel: { ...COLUMN, paddingHorizontal: GAP, paddingTop: 6, gap: 4 },
});
