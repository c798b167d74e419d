import { trimPoints } from "@crownline/core/flight/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { type FlightTimes, timesByRecording } from "@crownline/core/logbook/times";
import { useMemo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FlightMap } from "../flight/FlightMap";
import { Card } from "../ui/Card";
import type { FlightControl } from "./flightFields";
import { TrimCard } from "./TrimCard";

type Props = { control: FlightControl; points: readonly TrackPoint[]; initial: FlightTimes };

export const TrackTrimmer = ({ control, points, initial }: Props) => {
  const takeoff = useController({ control, name: "takeoffAt" }).field;
  const landing = useController({ control, name: "landingAt" }).field;
  const { takeoffAt, landingAt } = timesByRecording(points, {
    takeoffAt: takeoff.value,
    landingAt: landing.value,
  });
  const track = useMemo(
    () => trimPoints(points, takeoffAt, landingAt),
    [points, takeoffAt, landingAt],
  );
  const setTimes = (times: FlightTimes) => {
    takeoff.onChange(times.takeoffAt);
    landing.onChange(times.landingAt);
  };
  return (
    <>
      <Card flush>
        <FlightMap track={track} style={styles.map} />
      </Card>
      <TrimCard
        points={points}
        times={{ takeoffAt, landingAt }}
        initial={initial}
        onChange={setTimes}
      />
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 200 },
});
