import type { Fix } from "@crownline/core/flight/track";
import { SECOND_MS } from "@crownline/core/time";
import type { Phone } from "../types/phone";
import { type Foundation, openFoundation } from "./foundation";
import { openLiveLink } from "./live/liveLink";
import type { LiveLink } from "./live/types";
import { openRecorder } from "./recorder/recorder";
import type { Recorder } from "./recorder/types";
import { openTiles, type Tiles } from "./tiles/tiles";
import { passLoadToNextFlight } from "./waitingLoad";

/** All that runs with or without a screen. There is one for each JavaScript runtime. */
export type Runtime = Foundation & {
  recorder: Recorder;
  live: LiveLink;
  tiles: Tiles;
  /** The one path of a fix: recorder, SQLite, then the live link and the screens. */
  deliver(fixes: readonly Fix[]): Promise<void>;
};

const assemble = async (phone: Phone): Promise<Runtime> => {
  const foundation = await openFoundation(phone);
  const recorder = await openRecorder(foundation);
  const live = await openLiveLink({ ...foundation, recorder });
  const tiles = await openTiles(foundation);
  passLoadToNextFlight({ ...foundation, recorder });

  // Covers the times without fixes. Timers stop while the screen is off, so deliveries tick too.
  setInterval(() => void recorder.tick().then(() => live.tick()), SECOND_MS);

  return {
    ...foundation,
    recorder,
    live,
    tiles,
    deliver: (fixes) => recorder.deliver(fixes).finally(() => live.tick()),
  };
};

export const startRuntime = (phone: Phone): Promise<Runtime> =>
  assemble(phone).catch((error: unknown) => {
    phone.crashReports.report(error, "storage");
    throw error;
  });
