import { formatAge } from "@crownline/core/display/figures";
import { part, write } from "../dom";
import type { Sight } from "../room/sight";
import { lacksLandingPlace, type Standing } from "../room/standing";

const OFFLINE = "You have no connection. This page catches up by itself when it is back.";
const NO_LANDING_PLACE =
  "The landing position has not arrived. The pin is where the balloon was last heard from, in the air.";

const WORDS: Record<Standing, { badge: string; notice: string }> = {
  waiting: { badge: "ON THE GROUND", notice: "" },
  flying: { badge: "FLYING", notice: "" },
  landed: { badge: "LANDED", notice: "" },
  offline: { badge: "RECONNECTING", notice: OFFLINE },
  lost: {
    badge: "SIGNAL LOST",
    notice: "The balloon may still be flying. This is where it was last heard from.",
  },
  ended: {
    badge: "SHARING ENDED",
    notice: "No landing was reported, so the balloon may have flown on. Call the pilot.",
  },
};

export const showHeading = ({ room, latest, standing, isOffline, now }: Sight): void => {
  const { badge, notice } = WORDS[standing];
  const name = room.name.trim() || "Balloon";
  part("flight").dataset.standing = standing;
  write("name", name);
  write("badge", badge);
  write("age", `${formatAge(now - latest.t)} ago`);
  if (lacksLandingPlace(room, latest)) write("notice", NO_LANDING_PLACE);
  else write("notice", isOffline ? OFFLINE : notice);
  document.title = `${name} · ${badge} · Crownline`;
};
