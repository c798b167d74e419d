import { nextOverlayColour } from "@crownline/core/display/overlayColours";
import { checkOverlayFile } from "@crownline/core/formats/overlay/limits";
import { readOverlay } from "@crownline/core/formats/overlay/readOverlay";
import type { Overlay } from "@crownline/core/records/overlay";
import type { PickedFile } from "../../types/files";
import type { Foundation } from "../foundation";
import { addOverlay, listOverlays } from "../storage/overlays";

const nameFrom = (fileName: string) =>
  fileName
    .replace(/(\.(km[lz]|xml|zip|txt))+$/i, "")
    .replace(/_+/g, " ")
    .trim() || "Overlay";

/** Saves the whole overlay, or nothing and throws a `Refusal`. */
export const importOverlay = async (
  { database, newId, clock }: Pick<Foundation, "database" | "newId" | "clock">,
  file: PickedFile,
): Promise<Overlay> => {
  checkOverlayFile(file.name, file.sizeBytes);
  const others = await listOverlays(database);
  const overlay: Overlay = {
    ...readOverlay(await file.read(0, file.sizeBytes), file.name),
    id: newId(),
    name: nameFrom(file.name),
    fileName: file.name,
    visible: true,
    colour: nextOverlayColour(others.map(({ colour }) => colour)),
    createdAt: clock.now(),
  };
  await addOverlay(database, overlay);
  return overlay;
};
