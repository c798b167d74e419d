// Draws the app's icons from the mark.
import { MARK } from "@crownline/core/display/mark";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { createCanvas, Path2D } from "@napi-rs/canvas";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

// `share` is the mark's part of the height. Android's masks keep only the middle 61%.
const ICONS = [
  { name: "icon", pixels: 1024, share: 0.72, sky: true },
  { name: "favicon", pixels: 64, share: 0.86, sky: true },
  { name: "adaptive-icon", pixels: 1024, share: 0.5 },
  { name: "monochrome-icon", pixels: 1024, share: 0.5, white: true },
  { name: "notification-icon", pixels: 96, share: 0.92, white: true },
];

for (const { name, pixels, share, sky, white } of ICONS) {
  const canvas = createCanvas(pixels, pixels);
  const context = canvas.getContext("2d");
  if (sky) {
    const gradient = context.createLinearGradient(0, 0, 0, pixels);
    gradient.addColorStop(0, LIGHT_PALETTE.skyTop);
    gradient.addColorStop(1, LIGHT_PALETTE.skyBottom);
    context.fillStyle = gradient;
    context.fillRect(0, 0, pixels, pixels);
  }
  const scale = (pixels * share) / MARK.height;
  context.translate((pixels - MARK.width * scale) / 2, (pixels - MARK.height * scale) / 2);
  context.scale(scale, scale);
  context.lineWidth = MARK.strokeWidth;
  context.lineJoin = "round";
  for (const { d, fill, stroke } of MARK.paths) {
    if (fill !== "none")
      Object.assign(context, { fillStyle: white ? "#FFFFFF" : fill }).fill(new Path2D(d));
    if (stroke !== "none") Object.assign(context, { strokeStyle: stroke }).stroke(new Path2D(d));
  }
  writeFileSync(join(__dirname, "../mobile/assets", `${name}.png`), canvas.encodeSync("png"));
}
