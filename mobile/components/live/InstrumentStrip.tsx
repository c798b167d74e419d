import {
  formatDirection,
  formatStopwatch,
  formatValue,
  NO_FIGURE,
} from "@crownline/core/display/figures";
import { CALM_MS } from "@crownline/core/flight/projection";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useUnits } from "../../hooks/settings/useUnits";
import type { Recording } from "../../services/recorder/types";
import { usePalette } from "../../theme/palette";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import { Variometer } from "./Variometer";

const LARGE = 46;
const SMALL = 22;

type Props = { recording: Recording };

export const InstrumentStrip = ({ recording }: Props) => {
  const { latest, gps, startedAt, takeoffAt, landingAt } = recording;
  const { altitude, speed } = useUnits();
  const palette = usePalette();
  const now = useNow();
  // Without fixes the last altitude is still of use, but a rate of change would mislead.
  const fresh = gps === "weak" ? null : latest;
  const heading = fresh && fresh.speedMs >= CALM_MS ? formatDirection(fresh.headingDeg) : NO_FIGURE;
  return (
    <Card style={styles.strip}>
      <Columns style={styles.row}>
        <Figure
          label="Altitude"
          value={formatValue(latest?.altM, altitude)}
          unit={altitude.symbol}
          size={LARGE}
          tone={fresh ? "ink" : "muted"}
        />
        <Variometer vSpeedMs={fresh?.vSpeedMs ?? null} size={LARGE} />
      </Columns>
      <View style={[styles.rule, { backgroundColor: palette.rule }]} />
      <Columns style={styles.row}>
        <Figure
          label="Speed"
          value={formatValue(fresh?.speedMs, speed)}
          unit={speed.symbol}
          size={SMALL}
          tone="ink"
        />
        <Figure label="Heading" value={heading} size={SMALL} tone="ink" />
        <Figure
          label="Elapsed"
          value={formatStopwatch((landingAt ?? now) - (takeoffAt ?? startedAt))}
          size={SMALL}
          tone="ink"
        />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({
  strip: { padding: 8, paddingTop: 2, gap: 4 },
  row: { gap: 0 },
  rule: { height: 1, marginTop: 2 },
});
