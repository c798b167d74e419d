import { trimPoints } from "@crownline/core/flight/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import type { FlightTimes } from "@crownline/core/logbook/times";
import { useMemo } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FlightMap } from "../flight/FlightMap";
import { Card } from "../ui/Card";
import type { FlightControl } from "./flightFields";
import { TrimCard } from "./TrimCard";

type Props = { control: FlightControl; points: readonly TrackPoint[]; initial: FlightTimes };

export const TrackTrimmer = ({ control, points, initial }: Props) => {
  const { value: takeoffAt, onChange: setTakeoff } = useController({
    control,
    name: "takeoffAt",
  }).field;
  const { value: landingAt, onChange: setLanding } = useController({
    control,
    name: "landingAt",
  }).field;
  const track = useMemo(
    () => trimPoints(points, takeoffAt, landingAt),
    [points, takeoffAt, landingAt],
  );
  const setTimes = (times: FlightTimes) => {
    setTakeoff(times.takeoffAt);
    setLanding(times.landingAt);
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
