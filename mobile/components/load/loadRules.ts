import { formatQuantity } from "@crownline/core/display/figures";
import type { Units } from "@crownline/core/display/units";
import { pressureAbove } from "@crownline/core/flight/lift";
import type { Balloon } from "@crownline/core/records/balloon";
import type { LoadDraft } from "@crownline/core/records/load";
import { array, mixed, number, object, type ObjectSchema, string, type TestContext } from "yup";
import { optionalQuantity, requiredQuantity } from "../../utils/fieldRules";

const AIR_TEMP_C = { min: -60, max: 55 };
const ELEVATION_M = { min: -450, max: 5000 };
const CEILING_M = { min: -450, max: 11_000 };
const QNH_HPA = { min: 930, max: 1060 };
export const FIELD_PRESSURE_HPA = { min: 500, max: 1100 };
const FUEL_KG = { min: 1, max: 3000 };
const PERSON_KG = { min: 1, max: 400 };
const LEAST_HEATING_C = 20;

/** Air cools no faster than this with height, but for a thin layer over hot ground. */
const coldestAloftC = (groundC: number, riseM: number) => groundC - 0.0098 * riseM - 3;

const unchecked = () => mixed().nullable();

/** For what decides the lift. Of the two pressures, only the chosen one is checked. */
const airRules = ({ temperature, altitude, pressure }: Units, balloons: readonly Balloon[]) => {
  const coolerThanEnvelope = {
    name: "coolerThanEnvelope",
    test: (tempC: number | null, { parent, createError }: TestContext) => {
      const balloon = balloons.find(({ id }) => id === parent.balloonId);
      const warmestC = (balloon?.maxEnvelopeTempC ?? Infinity) - LEAST_HEATING_C;
      if (tempC === null || tempC < warmestC) return true;
      return createError({
        message: `This envelope needs air below ${formatQuantity(warmestC, temperature)}`,
      });
    },
  };
  return object({
    balloonId: string()
      .required("Choose a balloon")
      .oneOf(
        balloons.map(({ id }) => id),
        "Choose a balloon",
      ),
    elevationM: optionalQuantity(altitude, ELEVATION_M).test(
      "needed",
      "Enter the field's elevation",
      (elevationM, { parent }) =>
        elevationM !== null || (parent.pressureKind === "field" && parent.ceilingM === null),
    ),
    ambientTempC: requiredQuantity(temperature, AIR_TEMP_C).test(coolerThanEnvelope),
    pressureKind: string<LoadDraft["pressureKind"]>().required(),
    qnhHpa: optionalQuantity(pressure, QNH_HPA).when("pressureKind", {
      is: "field",
      then: unchecked,
    }),
    fieldPressureHpa: requiredQuantity(pressure, FIELD_PRESSURE_HPA)
      .test(
        "notQnh",
        "Too high for this elevation. Is it the QNH?",
        (hPa, { parent }) =>
          parent.elevationM === null || !(pressureAbove(hPa, -parent.elevationM) > QNH_HPA.max),
      )
      .when("pressureKind", { is: "qnh", then: unchecked }),
    airCheckedAt: number().defined().nullable(),
    ceilingM: optionalQuantity(altitude, CEILING_M)
      .test(
        "aboveField",
        "Enter an altitude above the field's",
        (ceilingM, { parent }) => ceilingM === null || !(ceilingM <= parent.elevationM),
      )
      .test(
        "needed",
        "Enter the ceiling for this temperature",
        (ceilingM, { parent }) => ceilingM !== null || parent.tempAloftC === null,
      ),
    tempAloftC: optionalQuantity(temperature, AIR_TEMP_C)
      .test(coolerThanEnvelope)
      .test(
        "possible",
        "Too cold for this ceiling",
        (tempC, { parent: { ambientTempC, elevationM, ceilingM } }) =>
          tempC === null ||
          [ambientTempC, elevationM, ceilingM].includes(null) ||
          !(tempC < coldestAloftC(ambientTempC, ceilingM - elevationM)),
      ),
  });
};

const weightRules = ({ mass }: Units) =>
  object({
    fuelKg: requiredQuantity(mass, FUEL_KG),
    pilotKg: requiredQuantity(mass, PERSON_KG),
    passengers: array(object({ weightKg: requiredQuantity(mass, PERSON_KG) })).required(),
  });

export const loadRules = (units: Units, balloons: readonly Balloon[]) => {
  const [air, weights] = [airRules(units, balloons), weightRules(units)];
  const whole: ObjectSchema<LoadDraft> = air.concat(weights);
  return { air, weights, whole };
};
