import type { Units } from "@crownline/core/display/units";
import { VOLUME_M3 } from "@crownline/core/records/balloon";
import { number, object } from "yup";
import { optionalQuantity, requiredQuantity, textUpTo } from "../../utils/fieldRules";

const MASS_KG = { min: 1, max: 10_000 };
const ENVELOPE_TEMP_C = { min: 50, max: 150 };

export const balloonRules = ({ volume, mass, temperature }: Units) =>
  object({
    name: textUpTo(60).required("Enter a name"),
    registration: textUpTo(16),
    volumeM3: requiredQuantity(volume, VOLUME_M3),
    emptyWeightKg: requiredQuantity(mass, MASS_KG),
    maxEnvelopeTempC: requiredQuantity(temperature, ENVELOPE_TEMP_C),
    maxTakeoffMassKg: optionalQuantity(mass, MASS_KG).test(
      "aboveEmpty",
      "Enter more than the empty weight",
      (massKg, { parent }) => massKg === null || !(massKg <= parent.emptyWeightKg),
    ),
    burners: number().required(),
    tanks: number().required(),
  });
