import { formatCount } from "../../display/figures";
import type { Overlay } from "../../records/overlay";

const counted = (...counts: Parameters<typeof formatCount>[]): string[] =>
  counts.filter(([count]) => count > 0).map((count) => formatCount(...count));

/** "3 zones · 1 line" */
export const describeCounts = ({ polygon, line, point }: Overlay["counts"]): string =>
  counted([polygon, "zone"], [line, "line"], [point, "point"]).join(" · ");

/** "2 network links, 1 image overlay", or "" when nothing was left out. */
export const describeLeftOut = ({ links, images, models, broken }: Overlay["leftOut"]): string =>
  counted(
    [broken, "shape without valid coordinates", "shapes without valid coordinates"],
    [links, "network link"],
    [images, "image overlay"],
    [models, "3D model"],
  ).join(", ");
