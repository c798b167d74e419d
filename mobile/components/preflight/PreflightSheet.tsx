import { MAX_NAME_LENGTH } from "@crownline/core/protocol/limits";
import type { Balloon } from "@crownline/core/records/balloon";
import { yupResolver } from "@hookform/resolvers/yup";
import { router } from "expo-router";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { boolean, number, object, string } from "yup";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useRecordingStage } from "../../hooks/recording/useRecordingStage";
import { useRequestLocation } from "../../hooks/location/useRequestLocation";
import { useSettings } from "../../hooks/settings/useSettings";
import { useStartFlight } from "../../hooks/recording/useStartFlight";
import { groupCodeRule, textUpTo } from "../../utils/fieldRules";
import { goBack } from "../../utils/navigation";
import { SelectField } from "../form/SelectField";
import { StepperField } from "../form/StepperField";
import { SwitchField } from "../form/SwitchField";
import { TextField } from "../form/TextField";
import { ActionButton } from "../ui/ActionButton";
import { Sheet } from "../ui/Sheet";
import { canRecord, LocationNotice } from "./LocationNotice";

const MAX_PASSENGERS = 40;

const rules = object({
  balloonId: string().defined().nullable(),
  passengers: number().required(),
  shareWithCrew: boolean().required(),
  groupCode: groupCodeRule,
  displayName: textUpTo(MAX_NAME_LENGTH),
});

type Props = { balloons: readonly Balloon[]; usualBalloonId: string | null | undefined };

export const PreflightSheet = ({ balloons, usualBalloonId }: Props) => {
  const { shareWithCrew, groupCode, displayName } = useSettings();
  const access = useLocationAccess();
  const asking = useRequestLocation();
  const starting = useStartFlight();
  const findBalloon = (wanted: typeof usualBalloonId) =>
    balloons.find(({ id }) => id === wanted) ?? null;
  const likely = balloons.length === 1 ? balloons[0] : findBalloon(usualBalloonId);

  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(rules),
    defaultValues: {
      balloonId: likely?.id ?? null,
      passengers: 0,
      shareWithCrew,
      groupCode,
      displayName,
    },
    mode: "onTouched",
  });
  const isSharing = useWatch({ control, name: ["shareWithCrew", "groupCode"] }).some(Boolean);
  const { dirtyFields } = formState;
  const allowLeaving = useLeaveGuard(Boolean(dirtyFields.groupCode || dirtyFields.displayName));

  const hasStarted = useRecordingStage() === "recording" && !starting.isPending;
  useEffect(() => {
    if (!hasStarted) return;
    allowLeaving();
    router.dismissTo("/map");
  }, [hasStarted, allowLeaving]);

  const start = handleSubmit(({ balloonId, ...plan }) =>
    asking.mutate("always", {
      onSuccess: (granted) => {
        if (granted !== "always" && granted !== "foreground") return;
        starting.mutate({ ...plan, balloon: findBalloon(balloonId) });
      },
    }),
  );

  return (
    <Sheet
      title="Pre-flight"
      onClose={goBack}
      footer={
        <ActionButton
          label="Start"
          icon="record-circle-outline"
          look="danger"
          busy={asking.isPending || starting.isPending}
          disabled={!canRecord(access)}
          onPress={start}
        />
      }
    >
      <LocationNotice />
      <SelectField
        control={control}
        name="balloonId"
        label="Balloon"
        options={[
          ...balloons.map(({ id, name, registration }) => ({
            value: id,
            label: name,
            detail: registration,
          })),
          { value: null, label: "Choose after the flight" },
        ]}
      />
      <StepperField
        control={control}
        name="passengers"
        label="Passengers"
        min={0}
        max={MAX_PASSENGERS}
      />
      <SwitchField
        control={control}
        name="shareWithCrew"
        label="Share live to crew"
        detail="They follow you from a link, with no app."
      />
      <TextField
        control={control}
        name="groupCode"
        label="Group code (optional)"
        hint="Pilots nearby who use the same code see each other’s tracks and winds."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isSharing && !formState.defaultValues?.displayName && (
        <TextField
          control={control}
          name="displayName"
          label="Display name (optional)"
          hint="Without one, others see your balloon’s name."
          autoCapitalize="words"
        />
      )}
    </Sheet>
  );
};
