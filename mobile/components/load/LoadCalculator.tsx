import type { Balloon } from "@crownline/core/records/balloon";
import type { LoadDraft } from "@crownline/core/records/load";
import { HOUR_MS, MINUTE_MS } from "@crownline/core/time";
import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useSaveLoadDraft } from "../../hooks/load/useSaveLoadDraft";
import { useUnits } from "../../hooks/settings/useUnits";
import type { Launch } from "../../services/forecast/forecastAir";
import { usePalette } from "../../theme/palette";
import { COLUMN, GUTTER, SHADOW } from "../../theme/tokens";
import { askToConfirm } from "../../utils/confirm";
import { formatDay, formatTime } from "../../utils/dates";
import { NumberField } from "../form/NumberField";
import { SelectField } from "../form/SelectField";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { IconAction } from "../ui/IconAction";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";
import { Words } from "../ui/Words";
import { AirFields } from "./AirFields";
import { CeilingFields } from "./CeilingFields";
import { ForecastFill } from "./ForecastFill";
import { LoadResult } from "./LoadResult";
import { loadRules } from "./loadRules";
import { verdictOn, verdictOnDraft } from "./loadWords";
import { LoadWorking } from "./LoadWorking";
import { FIELD_LABELS, freshDraft, reckon } from "./reckon";
import { SaveLoadSheet } from "./SaveLoadSheet";
import { WeightFields } from "./WeightFields";

/** A morning can warm by 3 °C in an hour, which costs about 4% of the lift. */
const AIR_HOLDS_FOR_MS = HOUR_MS;

const CROSS_CHECKED = [
  "elevationM",
  "ambientTempC",
  "fieldPressureHpa",
  "ceilingM",
  "tempAloftC",
] as const;

const START_AGAIN = {
  title: "Start again?",
  message: "This empties the calculator. Loads saved to flights are kept.",
  confirmLabel: "Empty it",
  destructive: true,
};

const SAVE_IN_DOUBT = {
  title: "Are the temperature and pressure right?",
  message: "The margin depends on them, and will be saved as sure.",
  confirmLabel: "They are right",
};

type Props = { balloons: readonly Balloon[]; saved: LoadDraft | null; launch: Launch | undefined };

export const LoadCalculator = ({ balloons, saved, launch }: Props) => {
  const palette = usePalette();
  const units = useUnits();
  const now = useNow(MINUTE_MS);
  const { mutate: keepDraft } = useSaveLoadDraft();
  const [choosingFlight, setChoosingFlight] = useState(false);

  const rules = useMemo(() => loadRules(units, balloons), [units, balloons]);
  const form = useForm<LoadDraft>({
    resolver: yupResolver(rules.whole),
    defaultValues: saved ?? freshDraft(balloons),
    mode: "onTouched",
  });
  const { control, subscribe, setValue, getValues, getFieldState, trigger, reset, handleSubmit } =
    form;
  const draft = useWatch({ control }) as LoadDraft;
  const launchAt = Math.max(now, launch?.t ?? now);
  const airAt = draft.airCheckedAt ?? launchAt;
  const airHolds = Math.abs(launchAt - airAt) < AIR_HOLDS_FOR_MS;
  const confirmAir = () => setValue("airCheckedAt", launchAt);
  // The forecast does not fill in the temperature aloft, so it cannot vouch for an old one.
  const confirmFilledAir = () => (airHolds || draft.tempAloftC === null) && confirmAir();

  const afterChange = useEffectEvent((changed = "") => {
    // A new temperature does not vouch for another day's pressure or another site's elevation.
    if (changed === "ambientTempC" && airHolds) return confirmAir();
    keepDraft(getValues());
    const seen = CROSS_CHECKED.filter(
      (name) => getFieldState(name).isTouched || getFieldState(name).invalid,
    );
    if (seen.length > 0) void trigger(seen);
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => afterChange(name) }),
    [subscribe],
  );

  const reckoning = reckon(draft, rules, balloons);
  const { load } = reckoning;
  const qnhAssumed = draft.pressureKind === "qnh" && draft.qnhHpa === null;
  const verdict = verdictOnDraft(reckoning, units, airHolds);

  const save = handleSubmit(async () => {
    Keyboard.dismiss();
    // A saved load keeps only its figures, and would show a doubtful margin as green.
    const inDoubt = load && verdictOn(load, units).kind !== verdict.kind;
    if (!inDoubt || (await askToConfirm(SAVE_IN_DOUBT))) setChoosingFlight(true);
  });

  return (
    <Screen
      title="Load calculator"
      actions={
        <IconAction
          icon="restart"
          label="Start again"
          tone="onSky"
          onPress={async () => (await askToConfirm(START_AGAIN)) && reset(freshDraft(balloons))}
        />
      }
      band={
        <View style={[styles.band, { backgroundColor: palette.card, borderColor: palette.rule }]}>
          <View role="region" aria-label="Result" style={styles.result}>
            <LoadResult liftKg={reckoning.liftKg} load={load} verdict={verdict} />
            <Words kind="fine" tone="muted" centred maxFontSizeMultiplier={1.25}>
              {`${load && qnhAssumed ? "Standard QNH assumed" : "An estimate"}. The flight manual governs.`}
            </Words>
          </View>
        </View>
      }
    >
      <Card>
        {!airHolds && (
          <Notice
            kind="warning"
            title={`Entered for ${formatDay(airAt)} ${formatTime(airAt)}`}
            detail="Check the elevation, temperatures and pressure for this flight."
          >
            <ActionButton label="I have checked them" look="raised" compact onPress={confirmAir} />
          </Notice>
        )}
        <SelectField
          control={control}
          name="balloonId"
          label={FIELD_LABELS.balloonId}
          options={balloons.map(({ id, name, registration }) => ({
            value: id,
            label: name,
            detail: registration,
          }))}
        />
        <NumberField
          control={control}
          name="elevationM"
          label={FIELD_LABELS.elevationM}
          unit={units.altitude}
          signed
        />
        <ForecastFill
          form={form}
          launch={launch && { ...launch, t: launchAt }}
          onFilled={confirmFilledAir}
        />
        <AirFields control={control} />
      </Card>
      <SectionTitle>On board</SectionTitle>
      <Card>
        <WeightFields control={control} />
      </Card>
      <SectionTitle>Planned ceiling</SectionTitle>
      <Card>
        <CeilingFields control={control} />
      </Card>
      {load && (
        <>
          <SectionTitle>The working</SectionTitle>
          <Card>
            <LoadWorking load={load} />
          </Card>
        </>
      )}
      <ActionButton
        label="Save to a flight"
        icon="book-plus-outline"
        look="raised"
        onPress={save}
      />
      {choosingFlight && load && (
        <SaveLoadSheet load={load} onClose={() => setChoosingFlight(false)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  band: { ...SHADOW, zIndex: 1, borderBottomWidth: 1 },
  result: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 4, gap: 3 },
});
