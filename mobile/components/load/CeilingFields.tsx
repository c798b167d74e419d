import type { LoadDraft } from "@crownline/core/records/load";
import type { Control } from "react-hook-form";
import { View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { FieldNote } from "../form/FieldNote";
import { NumberField } from "../form/NumberField";
import { Columns } from "../ui/Columns";
import { FIELD_LABELS } from "./reckon";

type Props = { control: Control<LoadDraft> };

export const CeilingFields = ({ control }: Props) => {
  const { altitude, temperature } = useUnits();
  return (
    <View>
      <Columns>
        <NumberField
          control={control}
          name="ceilingM"
          label={FIELD_LABELS.ceilingM}
          unit={altitude}
        />
        <NumberField
          control={control}
          name="tempAloftC"
          label={FIELD_LABELS.tempAloftC}
          unit={temperature}
          signed
        />
      </Columns>
      <FieldNote hint="Optional. The ceiling is above sea level. Without a temperature aloft, the air is taken to cool at the standard rate." />
    </View>
  );
};
