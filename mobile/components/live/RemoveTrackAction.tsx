import { useIsOnServer } from "../../hooks/live/useIsOnServer";
import { useRemoveFromServer } from "../../hooks/live/useRemoveFromServer";
import { askToConfirm } from "../../utils/confirm";
import { showDone } from "../../utils/toasts";
import { ActionButton } from "../ui/ActionButton";

const QUESTION = {
  title: "Stop sharing and remove the track?",
  message:
    "Neither your crew nor your group will see you. Recording goes on, and you can share again.",
  confirmLabel: "Remove",
  destructive: true,
};

type Props = { flightId: string };

export const RemoveTrackAction = ({ flightId }: Props) => {
  const isOnServer = useIsOnServer(flightId).data;
  const removing = useRemoveFromServer(flightId);
  if (!isOnServer) return null;
  const onSuccess = () =>
    showDone("Sharing is off. The track is removed as soon as there is signal.");
  return (
    <ActionButton
      label="Remove track from server"
      icon="cloud-off-outline"
      look="dangerTint"
      busy={removing.isPending}
      onPress={async () =>
        (await askToConfirm(QUESTION)) && removing.mutate(undefined, { onSuccess })
      }
    />
  );
};
