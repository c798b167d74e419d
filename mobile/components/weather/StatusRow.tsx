import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { TARGET } from "../../theme/tokens";
import { Words } from "../ui/Words";

type Props = {
  symbol: ReactNode;
  headline: string;
  detail: string;
  /** The headline is a measurement. */
  figure?: boolean;
  action?: ReactNode;
};

export const StatusRow = ({ symbol, headline, detail, figure, action }: Props) => {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={[styles.dial, { backgroundColor: palette.tint }]}>{symbol}</View>
      <View accessible role="status" style={styles.text}>
        <Words
          kind={figure ? "figure" : "heading"}
          tone={figure ? "primary" : "ink"}
          style={figure && styles.figure}
        >
          {headline}
        </Words>
        <Words kind="small" tone="muted">
          {detail}
        </Words>
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8, minHeight: TARGET.flight },
  dial: { width: 44, height: 44, borderRadius: 22, alignItems: "center", justifyContent: "center" },
  text: { flex: 1 },
  figure: { fontSize: 26 },
});
