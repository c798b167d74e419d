import { formatCount } from "@crownline/core/display/figures";
import { dotted } from "@crownline/core/logbook/wording";
import { useState } from "react";
import type { CheckedBackup, RestoreOrder, SharingSettings } from "../../services/transfer/restore";
import { formatDate, formatTime } from "../../utils/dates";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Words } from "../ui/Words";
import { CountsTable } from "./CountsTable";

const describeSharing = ({ shareWithCrew, groupCode, serverUrl }: SharingSettings) =>
  dotted(
    `Crew link ${shareWithCrew ? "on" : "off"}`,
    groupCode ? `group ${groupCode}` : "no group",
    serverUrl ?? "standard server",
  );

type Props = {
  backup: CheckedBackup;
  onRestore: (order: RestoreOrder) => void;
  onClose: () => void;
};

export const RestoreQuestion = ({ backup, onRestore, onClose }: Props) => {
  const { createdAt, inBackup, onPhone, flightsLost, sharing } = backup;
  const [withSharing, setWithSharing] = useState(false);
  const replaces = Boolean(
    onPhone.flight || onPhone.balloon || onPhone.overlay || onPhone.offlineArea,
  );
  const restore = () => {
    onClose();
    onRestore({ ...backup, withSharing });
  };
  const buttons = (
    <Columns>
      <ActionButton label="Cancel" look="tint" onPress={onClose} />
      <ActionButton
        label={replaces ? "Replace all" : "Restore"}
        look={replaces ? "danger" : "primary"}
        onPress={restore}
      />
    </Columns>
  );
  return (
    <Sheet title="Restore this backup?" onClose={onClose} footer={buttons}>
      <Words tone="muted">
        Made on {formatDate(createdAt)} at {formatTime(createdAt)}.
        {replaces && " It replaces everything in Crownline, settings included."}
      </Words>
      {flightsLost > 0 && (
        <Notice
          kind="danger"
          title={`${formatCount(flightsLost, "flight")} on this phone will be lost`}
          detail={`The backup does not hold ${flightsLost === 1 ? "it" : "them"}.`}
        />
      )}
      <CountsTable onPhone={onPhone} inBackup={inBackup} />
      {inBackup.offlineArea ? (
        <Words kind="small" tone="muted">
          Offline maps come back ready to download again.
        </Words>
      ) : null}
      {sharing && (
        <SwitchRow
          title="Use its live sharing settings"
          detail={describeSharing(sharing)}
          value={withSharing}
          onChange={setWithSharing}
        />
      )}
    </Sheet>
  );
};
