import type { Ref } from "react";
import { type TextInput as NativeInput, StyleSheet, type TextInputProps, View } from "react-native";
import { TextInput } from "react-native-paper";
import { RADIUS } from "../../theme/tokens";
import { Words } from "../ui/Words";
import { FieldNote } from "./FieldNote";

export type InputOptions = Pick<
  TextInputProps,
  "autoCapitalize" | "autoCorrect" | "autoFocus" | "keyboardType" | "onSubmitEditing"
> & {
  hint?: string | undefined;
  placeholder?: string;
  multiline?: boolean;
};

type Props = InputOptions & {
  ref?: Ref<NativeInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  unit?: string;
  error?: string | undefined;
};

export const OutlinedInput = ({ ref = null, label, unit, error, hint, ...input }: Props) => (
  <View>
    <TextInput
      ref={ref}
      mode="outlined"
      label={label}
      aria-label={unit ? `${label} (${unit})` : label}
      error={Boolean(error)}
      outlineStyle={styles.outline}
      contentStyle={[input.multiline && styles.multiline, unit !== undefined && styles.beforeUnit]}
      {...input}
    />
    {unit !== undefined && (
      <Words tone="muted" aria-hidden maxFontSizeMultiplier={1.2} style={styles.unit}>
        {unit}
      </Words>
    )}
    <FieldNote error={error} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  multiline: { minHeight: 88 },
  beforeUnit: { paddingRight: 48 },
  unit: { position: "absolute", right: 14, top: 20, pointerEvents: "none" },
});
