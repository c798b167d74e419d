import { NO_FIGURE } from "@crownline/core/display/figures";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../theme/palette";
import { FONT } from "../../theme/tokens";
import { Words } from "./Words";

type Props = { label: string; value: string; unit?: string; size?: number; tone?: Tone };

/** A big figure over a small capital label. */
export const Figure = ({ label, value, unit, size = 26, tone = "primary" }: Props) => {
  const suffix = unit && value !== NO_FIGURE ? ` ${unit}` : "";
  return (
    <View accessible role="group" aria-label={`${label} ${value}${suffix}`} style={styles.figure}>
      <Words
        kind="figure"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: size }}
      >
        {value}
        <Words kind="figure" tone="muted" style={styles.unit}>
          {suffix}
        </Words>
      </Words>
      <Words kind="label" tone="muted" centred>
        {label}
      </Words>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { alignItems: "center" },
  unit: { fontFamily: FONT.semiBold, fontSize: 14 },
});
