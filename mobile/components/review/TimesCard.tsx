import { formatDuration, NO_FIGURE } from "@crownline/core/display/figures";
import { timesOnDay } from "@crownline/core/logbook/times";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { GAP } from "../../theme/tokens";
import { DateField } from "../form/DateField";
import { NumberField } from "../form/NumberField";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import type { FlightControl } from "./flightFields";
import { TimeFields } from "./TimeFields";

type Props = { control: FlightControl };

/** What a track would otherwise tell. */
export const TimesCard = ({ control }: Props) => {
  const { distance, altitude } = useUnits();
  const [day, takeoffAt, landingAt] = useWatch({
    control,
    name: ["day", "takeoffAt", "landingAt"],
  });
  const logged = timesOnDay(day, { takeoffAt, landingAt });
  const durationMs = logged.landingAt - logged.takeoffAt;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.date}>
          <DateField control={control} name="day" label="Date" mode="date" />
        </View>
        <View style={styles.duration}>
          <Figure
            label="Duration"
            value={durationMs > 0 ? formatDuration(durationMs) : NO_FIGURE}
            unit="h"
          />
        </View>
      </View>
      <TimeFields control={control} />
      <Columns>
        <NumberField
          control={control}
          name="distanceM"
          label="Distance"
          unit={distance}
          hint="Optional"
        />
        <NumberField
          control={control}
          name="maxAltM"
          label="Highest"
          unit={altitude}
          hint="Optional"
          signed
        />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  date: { flex: 2 },
  duration: { flex: 1 },
});
