import { writeBackup } from "@crownline/core/formats/backup/writeBackup";
import { fileName } from "@crownline/core/formats/export/fileName";
import type { Progress } from "@crownline/core/formats/progress";
import type { OutgoingFile } from "../../types/files";
import type { Foundation } from "../foundation";
import { forEachStoredRecord } from "../storage/backup";
import { countRows } from "../storage/backupTables";

type Needs = Pick<Foundation, "database" | "settings" | "clock">;

export const backupFile = (
  { database, settings, clock }: Needs,
  progress: Progress,
): OutgoingFile => ({
  name: fileName("Crownline backup", clock.now(), "json"),
  mimeType: "application/json",
  write: async (append) => {
    const rows = Object.values(await countRows(database)).reduce((sum, count) => sum + count);
    let written = 0;
    await writeBackup(append, { createdAt: clock.now(), settings: settings.getState() }, (write) =>
      forEachStoredRecord(database, async (record) => {
        if (record.type !== "track") await progress(written++ / rows);
        await write(record);
      }),
    );
    await progress(1);
  },
});
