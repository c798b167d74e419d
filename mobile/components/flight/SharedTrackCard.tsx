import { useIsOnServer } from "../../hooks/live/useIsOnServer";
import { useRemoveFromServer } from "../../hooks/live/useRemoveFromServer";
import { askToConfirm } from "../../utils/confirm";
import { showDone } from "../../utils/toasts";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Words } from "../ui/Words";

type Props = { flightId: string };

export const SharedTrackCard = ({ flightId }: Props) => {
  const isOnServer = useIsOnServer(flightId).data;
  const removing = useRemoveFromServer(flightId);
  const remove = async () => {
    const agreed = await askToConfirm({
      title: "Remove the shared track?",
      message: "Its crew link stops working. The flight stays in your logbook.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!agreed) return;
    removing.mutate(undefined, {
      onSuccess: () => showDone("The track leaves the server as soon as there is signal."),
    });
  };

  if (!isOnServer) return null;
  return (
    <Card>
      <Words kind="heading" role="heading">
        Shared live
      </Words>
      <Words tone="muted">
        The server still holds this track. Anyone who has its crew link can see it.
      </Words>
      <ActionButton
        label="Remove from server"
        icon="cloud-off-outline"
        look="dangerTint"
        compact
        busy={removing.isPending}
        onPress={remove}
      />
    </Card>
  );
};
