import { formatCount } from "@crownline/core/display/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { describeKind, dotted, PILOT_FUNCTION_NAMES } from "@crownline/core/logbook/wording";
import { PILOT_FUNCTIONS } from "@crownline/core/records/flight";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldNote } from "../form/FieldNote";
import { SelectField } from "../form/SelectField";
import { StepperField } from "../form/StepperField";
import { SwitchField } from "../form/SwitchField";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { type FlightControl, hasTrack } from "./flightFields";
import { PlaceField } from "./PlaceField";
import { TimeFields } from "./TimeFields";

const FUNCTION_OPTIONS = PILOT_FUNCTIONS.map((value) => ({
  value,
  label: PILOT_FUNCTION_NAMES[value],
}));

type Props = { control: FlightControl; points: readonly TrackPoint[] };

/** What a licence logbook asks for. The defaults are mostly right, so it starts folded. */
export const LicenceCard = ({ control, points }: Props) => {
  const [unfolded, setUnfolded] = useState(false);
  const { errors } = useFormState({ control });
  const [landingPlace, landings, pilotFunction, night, tethered] = useWatch({
    control,
    name: ["landingPlace", "landings", "pilotFunction", "night", "tethered"],
  });
  if (!unfolded && (errors.landingPlace || (hasTrack(points) && errors.landingAt)))
    setUnfolded(true);
  const summary = dotted(
    landingPlace,
    formatCount(landings, "landing"),
    PILOT_FUNCTION_NAMES[pilotFunction],
    describeKind({ night, tethered }),
  );

  return (
    <Card style={[styles.card, !unfolded && styles.folded]}>
      <ListRow
        title="Licence details"
        detail={unfolded ? undefined : summary}
        aria-expanded={unfolded}
        end={<Icon name={unfolded ? "chevron-up" : "chevron-down"} tone="muted" />}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <>
          <PlaceField control={control} name="landingPlace" label="Landing place" points={points} />
          <StepperField control={control} name="landings" label="Landings" min={0} max={99} />
          <SelectField
            control={control}
            name="pilotFunction"
            label="Pilot function"
            options={FUNCTION_OPTIONS}
          />
          <View>
            <SwitchField control={control} name="night" label="Night flight" />
            <SwitchField control={control} name="tethered" label="Tethered" />
          </View>
          {hasTrack(points) && (
            <View>
              <TimeFields control={control} />
              <FieldNote hint="Set a time here if the recording missed the take-off or the landing." />
            </View>
          )}
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 8 },
  folded: { paddingBottom: 10 },
});
