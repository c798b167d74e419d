import { part, show, write } from "../dom";
import type { Sight } from "../room/sight";
import { coordinatesOf, navigationUrl } from "./directions";
import { showToast } from "./toast";

const TIME = new Intl.DateTimeFormat(undefined, { timeStyle: "short" });
const DAY = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

const when = (t: number, now: number) =>
  DAY.format(t) === DAY.format(now)
    ? `at ${TIME.format(t)}`
    : `${DAY.format(t)}, ${TIME.format(t)}`;

/** Where to drive to. Once the flight is over, that takes the place of the instruments. */
export const showPosition = ({ room, latest, standing, now }: Sight): void => {
  const isOver = standing === "landed" || standing === "ended";
  show("place", isOver);
  show("figures", !isOver);
  write(
    "place-title",
    standing === "landed"
      ? `Landed ${when(room.statusAt ?? latest.t, now)}`
      : `Last seen ${when(latest.t, now)}`,
  );
  write("coordinates", coordinatesOf(latest));
  part("navigate").setAttribute("href", navigationUrl(latest, navigator.userAgent));
};

export const copyPosition = async (): Promise<void> => {
  const coordinates = part("coordinates").textContent;
  try {
    await navigator.clipboard.writeText(coordinates);
    showToast(`Copied ${coordinates}`);
  } catch {
    showToast(`This browser won’t copy. The position is ${coordinates}`);
  }
};
