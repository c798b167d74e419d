import { formatRange } from "@crownline/core/display/formatRange";
import { bearingDeg, distanceM } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import { onPress, part, write } from "../dom";
import type { Sight } from "../room/sight";
import { compassWords } from "./directions";
import { showToast } from "./toast";

/** Within this, the errors of two phones decide the direction. */
const ARRIVED_M = 25;

/** "Show me". The viewer's position is used in this browser, and sent nowhere. */
export const createViewer = (onChange: () => void) => {
  let watchId: number | null = null;
  let position: Position | null = null;

  const stop = () => {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    watchId = position = null;
    onChange();
  };

  const start = () => {
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        position = { lat: coords.latitude, lon: coords.longitude };
        onChange();
      },
      (error) => {
        position = null;
        if (error.code !== error.PERMISSION_DENIED) return onChange();
        showToast("To see where you are, allow this page your location in the browser’s settings.");
        stop();
      },
      { enableHighAccuracy: true },
    );
    onChange();
  };

  onPress("show-me", () => (watchId === null ? start() : stop()));

  const describe = ({ latest, units }: Sight): [range: string, words: string] => {
    if (!position) return ["", watchId === null ? "Show me" : "Finding you…"];
    const metres = distanceM(position, latest);
    if (metres < ARRIVED_M) return ["", "You are there"];
    return [formatRange(metres, units), `${compassWords(bearingDeg(position, latest))} of you`];
  };

  return {
    position: (): Position | null => position,
    show(sight: Sight): void {
      const [range, words] = describe(sight);
      write("range", range);
      write("whereabouts", words);
      part("show-me").setAttribute("aria-pressed", String(watchId !== null));
    },
  };
};
