import { formatQuantity } from "@crownline/core/display/figures";
import { pressureAltitudeM } from "@crownline/core/flight/atmosphere";
import { STANDARD_QNH_HPA } from "@crownline/core/flight/lift";
import type { LoadDraft } from "@crownline/core/records/load";
import { type Control, useController, useWatch } from "react-hook-form";
import { useUnits } from "../../hooks/settings/useUnits";
import { NumberField } from "../form/NumberField";
import { Segments } from "../ui/Segments";
import { FIELD_PRESSURE_HPA } from "./loadRules";
import { FIELD_LABELS } from "./reckon";

const PRESSURE_KINDS = [
  { value: "qnh", label: "QNH", detail: "Sea level, as forecast" },
  { value: "field", label: "Field pressure", detail: "QFE, measured there" },
] as const;

const SEA_LEVEL_FROM_HPA = 1005;

type Props = { control: Control<LoadDraft> };

export const AirFields = ({ control }: Props) => {
  const { altitude, temperature, pressure } = useUnits();
  const {
    field: { value: kind, onChange: chooseKind },
  } = useController({ control, name: "pressureKind" });
  const name = kind === "qnh" ? "qnhHpa" : "fieldPressureHpa";
  const fieldHpa = useWatch({ control, name: "fieldPressureHpa" }) ?? NaN;
  const fieldHint =
    fieldHpa >= FIELD_PRESSURE_HPA.min && fieldHpa <= FIELD_PRESSURE_HPA.max
      ? `Usual at ${fieldHpa >= SEA_LEVEL_FROM_HPA ? "sea level" : formatQuantity(pressureAltitudeM(fieldHpa), altitude)}. If your field is much higher, this may be the QNH.`
      : "Not the QNH, which would overstate the lift.";
  return (
    <>
      <NumberField
        control={control}
        name="ambientTempC"
        label={FIELD_LABELS.ambientTempC}
        unit={temperature}
        signed
      />
      <Segments
        label="Kind of pressure"
        options={PRESSURE_KINDS}
        value={kind}
        onChange={chooseKind}
      />
      <NumberField
        key={name}
        control={control}
        name={name}
        label={FIELD_LABELS[name]}
        unit={pressure}
        hint={
          kind === "qnh"
            ? `If empty, the standard ${formatQuantity(STANDARD_QNH_HPA, pressure)} is used.`
            : fieldHint
        }
      />
    </>
  );
};
