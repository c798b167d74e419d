import { formatValue } from "@crownline/core/display/figures";
import type { LoadFigures } from "@crownline/core/records/load";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import { Notice } from "../ui/Notice";
import { LoadBar } from "./LoadBar";
import { formatCapacity, type Verdict } from "./loadWords";

/** The lift is known before the weights are. */
type Props = { liftKg: number | undefined; load: LoadFigures | null; verdict: Verdict };

export const LoadResult = ({ liftKg, load, verdict }: Props) => {
  const { mass } = useUnits();
  return (
    <View style={styles.result}>
      <Columns>
        <Figure label="Gross lift" value={formatCapacity(liftKg, mass)} unit={mass.symbol} />
        <Figure
          label="Total weight"
          value={formatValue(load?.takeoffMassKg, mass)}
          unit={mass.symbol}
        />
        <Figure
          label="Payload left"
          value={formatCapacity(load?.payloadKg, mass)}
          unit={mass.symbol}
          tone={verdict.kind === "info" ? "primary" : verdict.kind}
        />
      </Columns>
      <LoadBar load={load} />
      <Notice {...verdict} style={styles.verdict} />
    </View>
  );
};

const styles = StyleSheet.create({
  result: { gap: 7 },
  verdict: { paddingVertical: 4 },
});
