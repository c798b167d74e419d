import type { TrackPoint } from "@crownline/core/flight/track";
import { namesNear } from "@crownline/core/logbook/places";
import { pointNear } from "@crownline/core/logbook/times";
import { useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useNamedPlaces } from "../../hooks/flights/useNamedPlaces";
import { TextField } from "../form/TextField";
import { ActionButton } from "../ui/ActionButton";
import type { FlightControl } from "./flightFields";

type Props = {
  control: FlightControl;
  name: "site" | "landingPlace";
  label: string;
  points: readonly TrackPoint[];
};

/** Offers the names that earlier flights gave to places nearby. */
export const PlaceField = ({ control, name, label, points }: Props) => {
  const { value, onChange } = useController({ control, name }).field;
  const position = pointNear(
    points,
    useWatch({ control, name: name === "site" ? "takeoffAt" : "landingAt" }),
  );
  const places = useNamedPlaces().data;
  const nearby = useMemo(
    () => (position && places ? namesNear(position, places) : []),
    [position, places],
  );
  const others = nearby.filter((place) => place !== value);
  return (
    <View>
      <TextField control={control} name={name} label={label} />
      {others.length > 0 && (
        <View role="group" aria-label="Names used nearby" style={styles.suggestions}>
          {others.map((place) => (
            <ActionButton
              key={place}
              label={place}
              icon="map-marker-outline"
              look="tint"
              compact
              onPress={() => onChange(place)}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
  suggestion: { maxWidth: "100%" },
});
