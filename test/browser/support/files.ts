import type { Pilot } from "./pilot";
import { readFile } from "node:fs/promises";

/** Presses a button, and gives the file that reaches the share sheet. */
export const fileSharedBy = async ({ page, button }: Pilot, name: string | RegExp) => {
  const [download] = await Promise.all([page.waitForEvent("download"), button(name).click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
};

/** Presses a button, and picks these files, given as contents by name. */
export const pickFiles = async (
  { page, button }: Pilot,
  name: string | RegExp,
  files: Record<string, string | Uint8Array>,
): Promise<void> => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(name).click()]);
  await chooser.setFiles(
    Object.entries(files).map(([fileName, content]) => ({
      name: fileName,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    })),
  );
};
