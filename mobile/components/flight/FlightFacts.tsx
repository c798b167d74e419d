import { describeKind, dotted, PILOT_FUNCTION_NAMES } from "@crownline/core/logbook/wording";
import type { Flight } from "@crownline/core/records/flight";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GUTTER } from "../../theme/tokens";
import { formatTime } from "../../utils/dates";
import { Card } from "../ui/Card";
import { Words } from "../ui/Words";

const timeAndPlace = (t: number | null, place: string) =>
  dotted(t === null ? "" : formatTime(t), place);

type Props = { flight: Flight };

export const FlightFacts = ({ flight }: Props) => {
  const { rule } = usePalette();
  const facts = Object.entries({
    "Take-off": timeAndPlace(flight.takeoffAt, flight.site),
    Landing: timeAndPlace(flight.landingAt, flight.landingPlace),
    Balloon: dotted(flight.balloonName, flight.balloonRegistration),
    Passengers: String(flight.passengers),
    Landings: String(flight.landings),
    Function: PILOT_FUNCTION_NAMES[flight.pilotFunction],
    Operation: describeKind(flight),
  }).filter(([, value]) => value);

  return (
    <Card style={styles.card}>
      {facts.map(([label, value], index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.fact, index > 0 && { borderTopWidth: 1, borderColor: rule }]}
        >
          <Words tone="muted">{label}</Words>
          <Words kind="strong" style={styles.value}>
            {value}
          </Words>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  fact: { flexDirection: "row", gap: GUTTER, paddingVertical: 11 },
  value: { flex: 1, textAlign: "right" },
});
