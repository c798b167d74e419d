import { Refusal } from "@crownline/core/formats/refusal";
import type { Flight } from "@crownline/core/records/flight";
import type { Runtime } from "../runtime";
import { deleteFlight, updateFlight } from "../storage/flights";

/** Ends the watch after an automatic stop, so that the recorder writes to the flight no more. */
const takeFromRecorder = async ({ recorder }: Pick<Runtime, "recorder">, id: string) => {
  const recording = recorder.recording.getState();
  if (recording?.flightId !== id) return;
  if (recording.phase !== "watching")
    throw new Refusal("This flight is being recorded. Stop it first.");
  await recorder.stop();
};

export const saveToLogbook = async (
  needs: Pick<Runtime, "database" | "recorder">,
  id: string,
  change: Partial<Flight>,
): Promise<void> => {
  await takeFromRecorder(needs, id);
  await updateFlight(needs.database, id, { ...change, status: "saved" });
};

/** From the phone, and from the server that it was shared through. */
export const removeFlight = async (
  needs: Pick<Runtime, "database" | "recorder" | "live">,
  id: string,
): Promise<void> => {
  await takeFromRecorder(needs, id);
  await needs.live.removeFromServer(id);
  await deleteFlight(needs.database, id);
};
