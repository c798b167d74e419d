import type { Position } from "@crownline/core/flight/track";

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const NAMES: Record<string, string> = { N: "north", E: "east", S: "south", W: "west" };

/** "north-north-west" */
export const compassWords = (degrees: number): string => {
  const point = POINTS[Math.round((degrees / 360) * POINTS.length) % POINTS.length] ?? "";
  return [...point].map((letter) => NAMES[letter]).join("-");
};

/** With points and not the viewer's decimal commas, since maps apps read only this form. */
export const coordinatesOf = ({ lat, lon }: Position): string =>
  `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** Opens the device's own maps app. An iPad calls itself a Macintosh, and both have Apple's. */
export const navigationUrl = (to: Position, userAgent: string): string => {
  const at = coordinatesOf(to).replace(" ", "");
  if (/Android/.test(userAgent)) return `geo:${at}?q=${at}`;
  if (/iPhone|iPad|Macintosh/.test(userAgent))
    return `https://maps.apple.com/?daddr=${at}&dirflg=d`;
  return `https://www.google.com/maps/dir/?api=1&destination=${at}`;
};
