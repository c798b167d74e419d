import { type Units, unitsFor } from "@crownline/core/display/units";
import { useMemo } from "react";
import { useSettings } from "./useSettings";

export const useUnits = (): Units => {
  const { units, speedInKnots } = useSettings();
  return useMemo(() => unitsFor(units, speedInKnots), [units, speedInKnots]);
};
