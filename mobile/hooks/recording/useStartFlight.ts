import { normaliseGroupCode } from "@crownline/core/protocol/groupCode";
import type { Balloon } from "@crownline/core/records/balloon";
import type { Settings } from "@crownline/core/records/settings";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { showProblem } from "../../utils/toasts";

type FlightPlan = Pick<Settings, "shareWithCrew" | "groupCode" | "displayName"> & {
  balloon: Balloon | null;
  passengers: number;
};

/** Fails only if nothing is being recorded: a flight matters more than its alerts or sharing. */
export const useStartFlight = () => {
  const { alerts, recorder, live, settings, crashReports } = useRuntime();
  const cache = useQueryClient();
  return useMutation({
    mutationFn: async ({ balloon, passengers, ...sharing }: FlightPlan) => {
      await alerts
        .requestPermission()
        .catch((error: unknown) => crashReports.report(error, "recorder"));
      await recorder.start({ balloon, passengers });
      const groupCode = normaliseGroupCode(sharing.groupCode);
      await Promise.all([
        settings.update({ ...sharing, groupCode }),
        live.share({ withCrew: sharing.shareWithCrew, groupCode }),
      ]).catch((error: unknown) => {
        crashReports.report(error, "live");
        showProblem("Recording, but sharing may be off. Check it under Crew link.");
      });
    },
    onSettled: () => void cache.invalidateQueries({ queryKey: ["flights"] }),
    meta: {
      failure:
        "Recording could not start. Check the phone's free space and location, then try again.",
    },
  });
};
