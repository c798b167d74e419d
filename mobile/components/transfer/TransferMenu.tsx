import { useState } from "react";
import { useBackUp } from "../../hooks/transfer/useBackUp";
import { useCheckBackup } from "../../hooks/transfer/useCheckBackup";
import { useImportTracks } from "../../hooks/transfer/useImportTracks";
import { usePickFiles } from "../../hooks/transfer/usePickFiles";
import { useRestoreBackup } from "../../hooks/transfer/useRestoreBackup";
import { useShareFile } from "../../hooks/transfer/useShareFile";
import { useRuntime } from "../../providers/RuntimeProvider";
import { spreadsheetFile } from "../../services/transfer/spreadsheet";
import { IconAction } from "../ui/IconAction";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { ImportResults } from "./ImportResults";
import { ProgressSheet } from "./ProgressSheet";
import { RestoreFailure } from "./RestoreFailure";
import { RestoreQuestion } from "./RestoreQuestion";

/** The Logbook's menu, and the sheets that follow from each choice. */
export const TransferMenu = () => {
  const runtime = useRuntime();
  const [isOpen, setOpen] = useState(false);
  const picking = usePickFiles();
  const sharing = useShareFile();
  const importing = useImportTracks();
  const backingUp = useBackUp();
  const checking = useCheckBackup();
  const restoring = useRestoreBackup();

  const choose = (action: () => void) => () => {
    setOpen(false);
    action();
  };
  const failed = [checking, restoring].find(({ error }) => error);

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label="Logbook menu"
        tone="onSky"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Your data" onClose={() => setOpen(false)}>
          <ListRow
            icon="file-table-outline"
            title="Export spreadsheet"
            detail="A CSV file with a row for each flight"
            onPress={choose(() => sharing.mutate(spreadsheetFile(runtime)))}
          />
          <ListRow
            icon="map-marker-path"
            title="Import tracks"
            detail="GPX and IGC files from other loggers"
            onPress={choose(() => picking.mutate({ multiple: true, onPicked: importing.mutate }))}
          />
          <ListRow
            icon="archive-arrow-up-outline"
            title="Backup"
            detail="One file to keep off this phone"
            onPress={choose(backingUp.mutate)}
          />
          <ListRow
            icon="backup-restore"
            title="Restore"
            detail="Bring everything back from a backup"
            onPress={choose(() =>
              picking.mutate({ multiple: false, onPicked: ([file]) => checking.mutate(file) }),
            )}
          />
        </Sheet>
      )}
      <ProgressSheet
        task={importing}
        title="Importing tracks"
        hint="Finding each take-off and landing."
      />
      <ProgressSheet
        task={backingUp}
        title="Making the backup"
        hint="Next, choose where to keep it."
      />
      <ProgressSheet
        task={checking}
        title="Checking the backup"
        hint="Nothing changes until you agree."
      />
      <ProgressSheet
        task={restoring}
        title="Restoring"
        hint="Keep Crownline open until this ends."
      />
      {importing.data && <ImportResults results={importing.data} onClose={importing.reset} />}
      {checking.data && (
        <RestoreQuestion
          backup={checking.data}
          onRestore={restoring.mutate}
          onClose={checking.reset}
        />
      )}
      {failed && <RestoreFailure error={failed.error} onClose={failed.reset} />}
    </>
  );
};
