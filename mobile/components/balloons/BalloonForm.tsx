import type { Balloon } from "@crownline/core/records/balloon";
import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useSaveBalloon } from "../../hooks/balloons/useSaveBalloon";
import { useUnits } from "../../hooks/settings/useUnits";
import { goBack } from "../../utils/navigation";
import { NumberField } from "../form/NumberField";
import { StepperField } from "../form/StepperField";
import { TextField } from "../form/TextField";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Screen } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";
import { balloonRules } from "./balloonRules";
import { DeleteBalloonAction } from "./DeleteBalloonAction";

const BLANK = { name: "", registration: "", maxTakeoffMassKg: null, burners: 2, tanks: 3 };

type Props = { balloon?: Balloon };

export const BalloonForm = ({ balloon }: Props) => {
  const units = useUnits();
  const saving = useSaveBalloon(balloon);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(balloonRules(units)),
    defaultValues: balloon ?? BLANK,
    mode: "onTouched",
  });
  const allowLeaving = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const leave = () => {
    allowLeaving();
    goBack();
  };
  const save = handleSubmit((fields) => saving.mutate(fields, { onSuccess: leave }));

  return (
    <Screen
      title={balloon ? "Edit balloon" : "New balloon"}
      actions={balloon && <DeleteBalloonAction balloon={balloon} onDeleted={leave} />}
      footer={
        <ActionButton label="Save balloon" look="raised" busy={saving.isPending} onPress={save} />
      }
    >
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        <TextField
          control={control}
          name="registration"
          label="Registration"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <SectionTitle>From the flight manual</SectionTitle>
      <Card>
        <NumberField
          control={control}
          name="volumeM3"
          label="Envelope volume"
          unit={units.volume}
        />
        <NumberField
          control={control}
          name="emptyWeightKg"
          label="Empty weight"
          unit={units.mass}
          hint="Envelope, basket and burners, without tanks"
        />
        <NumberField
          control={control}
          name="maxEnvelopeTempC"
          label="Max envelope temperature"
          unit={units.temperature}
        />
        <NumberField
          control={control}
          name="maxTakeoffMassKg"
          label="Max take-off mass"
          unit={units.mass}
          hint="Optional. The load calculator keeps within it."
        />
        <StepperField control={control} name="burners" label="Burners" min={1} max={6} />
        <StepperField control={control} name="tanks" label="Tanks" min={1} max={20} />
      </Card>
    </Screen>
  );
};
