import { formatQuantity } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import type { LoadFigures } from "@crownline/core/records/load";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { GAP } from "../../theme/tokens";
import { Words } from "../ui/Words";
import { formatCapacity } from "./loadWords";

type Line = { name: string; basis: string; figure: string };

const linesOf = (
  load: LoadFigures,
  { mass, altitude, temperature, pressure }: Units,
): Record<string, (Line | null)[]> => {
  const { ceiling, elevationM, maxTakeoffMassKg, passengersKg } = load;
  const capacity = (kg: number) => `${formatCapacity(kg, mass)} ${mass.symbol}`;
  const weight = (kg: number) => formatQuantity(kg, mass);
  const degrees = (tempC: number) => formatQuantity(tempC, temperature);
  const passengers =
    passengersKg.length > 0 ? ` · with ${passengersKg.map(weight).join(", ")}` : "";
  return {
    Limits: [
      {
        name: `Lift at the field${elevationM === null ? "" : `, ${formatQuantity(elevationM, altitude)}`}`,
        basis: `${degrees(load.ambientTempC)} · field pressure ${formatQuantity(load.pressureHpa, pressure)}`,
        figure: capacity(load.liftKg),
      },
      ceiling && {
        name: `Lift at ${formatQuantity(ceiling.altM, altitude)}`,
        basis: `${degrees(ceiling.tempC)} aloft`,
        figure: capacity(ceiling.liftKg),
      },
      maxTakeoffMassKg === null
        ? null
        : {
            name: "Max take-off mass",
            basis: "From the flight manual",
            figure: capacity(maxTakeoffMassKg),
          },
    ],
    Weights: [
      {
        name: load.balloonName,
        basis: `Empty · envelope at ${degrees(load.envelopeTempC)}`,
        figure: weight(load.emptyWeightKg),
      },
      { name: "Fuel", basis: "With its tanks", figure: weight(load.fuelKg) },
      {
        name: "People",
        basis: `Pilot ${weight(load.pilotKg)}${passengers}`,
        figure: weight(load.occupantsKg),
      },
    ],
  };
};

type Props = { load: LoadFigures };

/** The limits and weights behind a result. */
export const LoadWorking = ({ load }: Props) => {
  const palette = usePalette();
  const units = useUnits();
  return Object.entries(linesOf(load, units)).map(([heading, lines]) => (
    <View key={heading}>
      <Words kind="label" tone="primary" style={styles.heading}>
        {heading}
      </Words>
      {lines
        .filter((line) => line !== null)
        .map(({ name, basis, figure }) => (
          <View key={basis} accessible style={[styles.line, { borderColor: palette.rule }]}>
            <View style={styles.text}>
              <Words kind="strong">{name}</Words>
              <Words kind="small" tone="muted">
                {basis}
              </Words>
            </View>
            <Words kind="figure">{figure}</Words>
          </View>
        ))}
    </View>
  ));
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingVertical: 7,
    borderTopWidth: 1,
  },
  heading: { paddingBottom: 4 },
  text: { flex: 1 },
});
