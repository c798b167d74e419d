import type { LoadDraft } from "@crownline/core/records/load";
import { type Control, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { NumberField } from "../form/NumberField";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { IconAction } from "../ui/IconAction";
import { FIELD_LABELS } from "./reckon";

type Props = { control: Control<LoadDraft> };

export const WeightFields = ({ control }: Props) => {
  const { mass } = useUnits();
  const { fields, append, remove } = useFieldArray({ control, name: "passengers" });
  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name="fuelKg"
          label={FIELD_LABELS.fuelKg}
          unit={mass}
          hint="With its tanks"
        />
        <NumberField
          control={control}
          name="pilotKg"
          label={FIELD_LABELS.pilotKg}
          unit={mass}
          hint="With any loose kit"
        />
      </Columns>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.passenger}>
          <View style={styles.weight}>
            <NumberField
              control={control}
              name={`passengers.${index}.weightKg`}
              label={`Passenger ${index + 1}`}
              unit={mass}
            />
          </View>
          <View style={styles.remove}>
            <IconAction
              icon="account-remove-outline"
              label={`Remove passenger ${index + 1}`}
              tone="muted"
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <ActionButton
        label="Add passenger"
        icon="account-plus-outline"
        look="tint"
        compact
        onPress={() => append({ weightKg: null })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  passenger: { flexDirection: "row", gap: 4 },
  weight: { flex: 1 },
  remove: { marginTop: 6 },
});
