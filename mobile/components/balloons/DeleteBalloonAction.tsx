import type { Balloon } from "@crownline/core/records/balloon";
import { useDeleteBalloon } from "../../hooks/balloons/useDeleteBalloon";
import { useDraftBalloonId } from "../../hooks/load/useDraftBalloonId";
import { askToConfirm } from "../../utils/confirm";
import { IconAction } from "../ui/IconAction";

const DRAFT_USES_IT = "Your draft load uses this balloon, and will need another.";
const FLIGHTS_KEEP_IT = "Saved flights keep its name and registration.";

type Props = { balloon: Balloon; onDeleted: () => void };

export const DeleteBalloonAction = ({ balloon, onDeleted }: Props) => {
  const deleting = useDeleteBalloon();
  const inDraft = useDraftBalloonId() === balloon.id;
  const remove = async () => {
    const agreed = await askToConfirm({
      title: `Delete ${balloon.name}?`,
      message: inDraft ? `${DRAFT_USES_IT} ${FLIGHTS_KEEP_IT}` : FLIGHTS_KEEP_IT,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (agreed) deleting.mutate(balloon.id, { onSuccess: onDeleted });
  };
  return (
    <IconAction icon="trash-can-outline" label="Delete balloon" tone="onSky" onPress={remove} />
  );
};
