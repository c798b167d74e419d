import { formatDuration, formatNumber } from "@crownline/core/display/figures";
import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import { totalsOf } from "@crownline/core/logbook/totals";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";

type Props = { flights: readonly ListedFlight[] };

export const TotalFigures = ({ flights }: Props) => {
  const { distance } = useUnits();
  const totals = useMemo(() => totalsOf(flights), [flights]);
  const flown = distance.fromStored(totals.distanceM);
  return (
    <Columns style={styles.figures}>
      <Figure
        label={totals.flights === 1 ? "Flight" : "Flights"}
        value={formatNumber(totals.flights)}
      />
      <Figure label="Hours" value={formatDuration(totals.durationMs)} />
      <Figure
        label="Distance"
        value={formatNumber(flown, flown < 100 ? distance.decimals : 0)}
        unit={distance.symbol}
      />
    </Columns>
  );
};

const styles = StyleSheet.create({
  figures: { gap: 0 },
});
