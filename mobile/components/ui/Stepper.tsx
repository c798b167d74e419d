import { StyleSheet, View } from "react-native";
import { TARGET } from "../../theme/tokens";
import { IconAction } from "./IconAction";
import { Words } from "./Words";

export type StepperRange = {
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
};

type Props = StepperRange & {
  label: string;
  detail?: string | undefined;
  value: number;
  onChange: (value: number) => void;
};

/** A count that gloves can change without a keyboard. */
export const Stepper = ({
  label,
  detail,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: Props) => (
  <View role="group" aria-label={label} style={styles.row}>
    <View style={styles.label}>
      <Words kind="strong">{label}</Words>
      {detail ? (
        <Words kind="small" tone="muted">
          {detail}
        </Words>
      ) : null}
    </View>
    <IconAction
      icon="minus"
      ground="tint"
      label={`Decrease ${label.toLowerCase()}`}
      disabled={value <= min}
      onPress={() => onChange(Math.max(min, value - step))}
    />
    <Words kind="figure" centred aria-live="polite" style={styles.value}>
      {format(value)}
    </Words>
    <IconAction
      icon="plus"
      ground="tint"
      label={`Increase ${label.toLowerCase()}`}
      disabled={value >= max}
      onPress={() => onChange(Math.min(max, value + step))}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: TARGET.ground },
  label: { flex: 1 },
  value: { minWidth: TARGET.ground, paddingHorizontal: 10, fontSize: 22 },
});
