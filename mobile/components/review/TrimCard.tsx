import { formatDuration } from "@crownline/core/display/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { type FlightTimes, moveMarker, stepAlong } from "@crownline/core/logbook/times";
import { SECOND_MS } from "@crownline/core/time";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TARGET } from "../../theme/tokens";
import { AltitudeProfile } from "../flight/AltitudeProfile";
import { ProfileHandle } from "../flight/ProfileHandle";
import { TimeFigure } from "../flight/TimeFigure";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import { Nudges } from "./Nudges";

const NUDGE_MS = 10 * SECOND_MS;
const MARKERS = [
  { marker: "takeoffAt", label: "Take-off marker" },
  { marker: "landingAt", label: "Landing marker" },
] as const;

type Marker = keyof FlightTimes;

type Props = {
  points: readonly TrackPoint[];
  times: FlightTimes;
  initial: FlightTimes;
  /** Called when a drag ends, since redrawing a map is too slow to follow a finger. */
  onChange: (times: FlightTimes) => void;
};

export const TrimCard = ({ points, times, initial, onChange }: Props) => {
  const [dragged, setDragged] = useState<FlightTimes | null>(null);
  const shown = dragged ?? times;
  const drop = (marker: Marker, t: number) => {
    onChange(moveMarker(times, marker, t, points));
    setDragged(null);
  };
  const nudge = (marker: Marker) => (direction: number) =>
    drop(marker, stepAlong(points, times[marker], direction * NUDGE_MS));
  const isMoved = MARKERS.some(({ marker }) => times[marker] !== initial[marker]);

  return (
    <Card>
      <Columns>
        <TimeFigure label="Take-off" t={shown.takeoffAt} />
        <Figure
          label="Duration"
          value={formatDuration(shown.landingAt - shown.takeoffAt)}
          unit="h"
        />
        <TimeFigure label="Landing" t={shown.landingAt} />
      </Columns>
      <AltitudeProfile track={points} height={112} flown={shown}>
        {(profile) => {
          const crowded =
            profile.xAt(shown.landingAt) - profile.xAt(shown.takeoffAt) < TARGET.ground;
          return MARKERS.map(({ marker, label }) => (
            <ProfileHandle
              key={marker}
              label={label}
              profile={profile}
              t={shown[marker]}
              half={crowded ? (marker === "takeoffAt" ? "upper" : "lower") : undefined}
              onDrag={(t) => setDragged(moveMarker(times, marker, t, points))}
              onDrop={(t) => drop(marker, t)}
              onStep={nudge(marker)}
            />
          ));
        }}
      </AltitudeProfile>
      <View style={styles.nudges}>
        <Nudges name="take-off" t={shown.takeoffAt} onNudge={nudge("takeoffAt")} />
        {isMoved && (
          <ActionButton label="Reset" look="plain" compact onPress={() => onChange(initial)} />
        )}
        <Nudges name="landing" t={shown.landingAt} onNudge={nudge("landingAt")} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  nudges: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between" },
});
