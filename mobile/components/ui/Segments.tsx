import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { RADIUS, TARGET } from "../../theme/tokens";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

export type Option<Value> = { value: Value; label: string; detail?: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A choice among a few short options, side by side. */
export const Segments = <Value,>({ label, options, value, onChange }: Props<Value>) => {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.tint }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? "onPrimary" : "primary";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: palette.primary }]}
          >
            <Words kind="strong" tone={tone} centred maxFontSizeMultiplier={1.3}>
              {option.label}
            </Words>
            {option.detail ? (
              <Words kind="fine" tone={tone} centred>
                {option.detail}
              </Words>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { flexDirection: "row", borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    minHeight: TARGET.ground,
    justifyContent: "center",
    padding: 2,
    borderRadius: RADIUS.control,
  },
});
