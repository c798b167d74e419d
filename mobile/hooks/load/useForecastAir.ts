import { Refusal } from "@crownline/core/formats/refusal";
import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { forecastAir, type Launch } from "../../services/forecast/forecastAir";
import { useLocatePilot } from "../location/useLocatePilot";

const NO_PLACE =
  "Your position is not known. Open Weather, tap your launch site and choose Plan the load.";

/** Takes the field's elevation. Without a planned launch, it is for here and now. */
export const useForecastAir = (planned: Launch | undefined) => {
  const runtime = useRuntime();
  const locatePilot = useLocatePilot();

  const hereAndNow = async (): Promise<Launch> => {
    const place = await locatePilot();
    if (!place) throw new Refusal(NO_PLACE);
    return { place, t: runtime.clock.now() };
  };

  return useMutation({
    mutationFn: async (fieldM: number) =>
      forecastAir(runtime, planned ?? (await hereAndNow()), fieldM),
    meta: { failure: "The forecast could not be read. Type the temperature and QNH." },
  });
};
