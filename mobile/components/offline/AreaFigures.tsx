import { formatNumber } from "@crownline/core/display/figures";
import type { Bounds } from "@crownline/core/flight/geo";
import { formatExtent } from "@crownline/core/map/areaFrame";
import { sizeFigure } from "@crownline/core/map/areaSize";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { Figure } from "../ui/Figure";

/** Beyond this the figures mean nothing, and would not fit. */
const COUNTLESS = 999_999;

type Props = {
  bounds: Bounds;
  tileCount: number;
  bytes: number;
  sizeLabel: string;
  isRefused?: boolean;
};

export const AreaFigures = ({ bounds, tileCount, bytes, sizeLabel, isRefused }: Props) => {
  const { distance } = useUnits();
  const look = { size: 21, tone: isRefused ? "danger" : "primary" } as const;
  return (
    <View style={styles.row}>
      {tileCount > COUNTLESS ? (
        <Figure label="Tiles" value="Over a million" {...look} />
      ) : (
        <>
          <Figure
            label="Area"
            value={formatExtent(bounds, distance)}
            unit={distance.symbol}
            {...look}
          />
          <Figure label="Tiles" value={formatNumber(tileCount)} {...look} />
          <Figure label={sizeLabel} {...sizeFigure(bytes)} {...look} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-around", gap: 8 },
});
