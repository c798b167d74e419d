import type { TrackPoint } from "@crownline/core/flight/track";
import type { FlightTimes } from "@crownline/core/logbook/times";
import type { Flight } from "@crownline/core/records/flight";
import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { useBalloons } from "../../hooks/balloons/useBalloons";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useUnits } from "../../hooks/settings/useUnits";
import { useRuntime } from "../../providers/RuntimeProvider";
import { showProblem } from "../../utils/toasts";
import { ActionButton } from "../ui/ActionButton";
import { Screen } from "../ui/Screen";
import { DetailsCard } from "./DetailsCard";
import {
  balloonChange,
  type FlightFields,
  flightRules,
  hasTrack,
  toChange,
  toFields,
} from "./flightFields";
import { LicenceCard } from "./LicenceCard";
import { TimesCard } from "./TimesCard";
import { TrackTrimmer } from "./TrackTrimmer";

// The times and figures are left out: until the flight is saved they are the recorder's.
const DRAFTED: string[] = [
  "site",
  "balloonId",
  "passengers",
  "notes",
  "landingPlace",
  "landings",
  "pilotFunction",
  "night",
  "tethered",
] satisfies (keyof FlightFields)[];

type Props = {
  title: string;
  actions?: (allowLeaving: () => void) => ReactNode;
  notices?: ReactNode;
  /** The values to start from. */
  flight: Flight & FlightTimes;
  points: readonly TrackPoint[];
  saveLabel: string;
  isSaving: boolean;
  /** Call `allowLeaving` once the change is stored. */
  onSave: (change: Partial<Flight> & FlightTimes, allowLeaving: () => void) => void;
  /** Stores a field as it changes, so that leaving loses nothing and needs no question. */
  onDraft?: ((change: Partial<Flight>) => void) | undefined;
};

/** The one form behind Review, Edit and Add. */
export const FlightForm = ({
  title,
  actions,
  notices,
  flight,
  points,
  saveLabel,
  isSaving,
  onSave,
  onDraft,
}: Props) => {
  const { clock } = useRuntime();
  const units = useUnits();
  const balloons = useBalloons().data;
  const isTracked = hasTrack(points);
  const { control, handleSubmit, subscribe, trigger, formState } = useForm<FlightFields>({
    resolver: yupResolver(flightRules(units, clock, points)),
    defaultValues: toFields(flight, isTracked),
    mode: "onTouched",
  });
  const allowLeaving = useLeaveGuard(
    Object.keys(formState.dirtyFields).some((name) => !onDraft || !DRAFTED.includes(name)),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name = "", values, errors }) => {
          // Any of the date and the two times can put a wrong time right.
          if (
            ["day", "takeoffAt", "landingAt"].includes(name) &&
            (errors?.takeoffAt || errors?.landingAt)
          ) {
            void trigger(["takeoffAt", "landingAt"]);
          } else if (name === "balloonId")
            onDraft?.(balloonChange(values.balloonId, flight, balloons));
          else if (DRAFTED.includes(name))
            onDraft?.({ [name]: values[name as keyof FlightFields] });
        },
      }),
    [subscribe, trigger, onDraft, flight, balloons],
  );

  const save = handleSubmit(
    (fields) =>
      onSave(
        { ...balloonChange(fields.balloonId, flight, balloons), ...toChange(fields, points) },
        allowLeaving,
      ),
    // The field may be out of sight.
    (errors) => showProblem(`Not saved. ${Object.values(errors)[0]?.message}.`),
  );

  return (
    <Screen
      title={title}
      actions={actions?.(allowLeaving)}
      footer={<ActionButton label={saveLabel} look="raised" busy={isSaving} onPress={save} />}
    >
      {notices}
      {isTracked ? (
        <TrackTrimmer control={control} points={points} initial={flight} />
      ) : (
        <TimesCard control={control} />
      )}
      <DetailsCard control={control} flight={flight} points={points} />
      <LicenceCard control={control} points={points} />
    </Screen>
  );
};
