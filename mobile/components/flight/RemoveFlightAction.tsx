import { useDeleteFlight } from "../../hooks/flights/useDeleteFlight";
import { useIsOnServer } from "../../hooks/live/useIsOnServer";
import { askToConfirm } from "../../utils/confirm";
import { goBack } from "../../utils/navigation";
import { IconAction } from "../ui/IconAction";

type Props = { flightId: string; verb: "Delete" | "Discard"; beforeLeaving?: () => void };

export const RemoveFlightAction = ({ flightId, verb, beforeLeaving }: Props) => {
  const deleting = useDeleteFlight(flightId);
  const isOnServer = useIsOnServer(flightId).data;
  const leave = () => {
    beforeLeaving?.();
    goBack();
  };
  const remove = async () => {
    const agreed = await askToConfirm({
      title: `${verb} this flight?`,
      message: `It is removed from this phone${isOnServer ? " and from the sharing server" : ""}. This cannot be undone.`,
      confirmLabel: verb,
      destructive: true,
    });
    if (agreed) deleting.mutate(undefined, { onSuccess: leave });
  };
  return (
    <IconAction
      icon="trash-can-outline"
      label={`${verb} flight`}
      tone="onSky"
      disabled={deleting.isPending}
      onPress={remove}
    />
  );
};
