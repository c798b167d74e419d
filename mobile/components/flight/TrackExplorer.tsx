import { formatDirection, formatValue } from "@crownline/core/display/figures";
import { trimPoints } from "@crownline/core/flight/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { pointNear, stepAlong } from "@crownline/core/logbook/times";
import { flightTitle } from "@crownline/core/logbook/wording";
import type { Flight } from "@crownline/core/records/flight";
import { MINUTE_MS } from "@crownline/core/time";
import { Redirect } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { GAP, GUTTER } from "../../theme/tokens";
import { Figure } from "../ui/Figure";
import { Columns } from "../ui/Columns";
import { Screen } from "../ui/Screen";
import { AltitudeProfile } from "./AltitudeProfile";
import { FlightMap } from "./FlightMap";
import { ProfileHandle } from "./ProfileHandle";
import { TimeFigure } from "./TimeFigure";

type Props = { flight: Flight; points: readonly TrackPoint[] };

/** A full-screen map, with a handle on the profile that moves the balloon along its track. */
export const TrackExplorer = ({ flight, points }: Props) => {
  const { altitude, speed } = useUnits();
  const { card } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const track = useMemo(
    () => trimPoints(points, flight.takeoffAt, flight.landingAt),
    [points, flight],
  );
  const [t, setT] = useState(track[track.length >> 1]?.t ?? 0);
  const point = pointNear(track, t);

  if (!point) return <Redirect href={`/flights/${flight.id}`} />;
  return (
    <Screen title={flightTitle(flight)} bare>
      <FlightMap track={track} cursor={point} movable style={styles.map} />
      <View style={[styles.panel, { backgroundColor: card, paddingBottom: bottom + GUTTER }]}>
        <Columns style={styles.figures}>
          <TimeFigure label="Time" t={point.t} />
          <Figure
            label="Altitude"
            value={formatValue(point.altM, altitude)}
            unit={altitude.symbol}
          />
          <Figure label="Speed" value={formatValue(point.speedMs, speed)} unit={speed.symbol} />
          <Figure label="Heading" value={formatDirection(point.headingDeg)} />
        </Columns>
        <AltitudeProfile track={track} height={96}>
          {(profile) => (
            <ProfileHandle
              label="Moment of the flight"
              profile={profile}
              t={t}
              onDrag={setT}
              onStep={(direction) => setT(stepAlong(track, point.t, direction * MINUTE_MS))}
            />
          )}
        </AltitudeProfile>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Wide margins keep the handle clear of the system's back gesture.
  panel: { paddingTop: GAP, paddingHorizontal: 2 * GUTTER, gap: GAP },
  figures: { gap: 0, marginHorizontal: -GUTTER - 8 },
});
