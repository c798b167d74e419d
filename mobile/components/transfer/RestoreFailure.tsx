import { Refusal } from "@crownline/core/formats/refusal";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { Words } from "../ui/Words";

const UNEXPLAINED =
  "The backup could not be read or stored. Check the phone's free space and try again.";

type Props = { error: unknown; onClose: () => void };

export const RestoreFailure = ({ error, onClose }: Props) => (
  <Sheet
    title="Not restored"
    onClose={onClose}
    footer={<ActionButton label="OK" onPress={onClose} />}
  >
    <Notice kind="danger" title={error instanceof Refusal ? error.message : UNEXPLAINED} />
    <Words tone="muted">Nothing on this phone has been changed.</Words>
  </Sheet>
);
