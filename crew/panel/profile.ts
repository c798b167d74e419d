import { formatQuantity } from "@crownline/core/display/figures";
import { altitudeProfile } from "@crownline/core/flight/profile";
import { part } from "../dom";
import type { Sight } from "../room/sight";

export const showProfile = ({ room, units }: Sight): void => {
  const picture = part("profile");
  const profile = altitudeProfile(room.points, picture.getBoundingClientRect(), room.bandHeightM);
  if (!profile) return;
  const highest = formatQuantity(profile.highestM, units.altitude);
  picture.setAttribute("aria-label", `Altitude profile, highest ${highest}`);
  picture.innerHTML = [
    `<path d="${profile.area}" class="area"/>`,
    `<path d="${profile.line}" class="outline"/>`,
    ...profile.bands.map(({ colour, d }) => `<path d="${d}" stroke="${colour}"/>`),
  ].join("");
};
