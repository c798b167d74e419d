import { dotted } from "@crownline/core/logbook/wording";
import type { LoadFigures } from "@crownline/core/records/load";
import { View } from "react-native";
import { useFlightsForLoad } from "../../hooks/load/useFlightsForLoad";
import { useSaveLoad } from "../../hooks/load/useSaveLoad";
import { askToConfirm } from "../../utils/confirm";
import { formatShortDate, formatTime } from "../../utils/dates";
import { showDone } from "../../utils/toasts";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

const UNNAMED = { recording: "Recording now", review: "Waiting for review", saved: "Flight" };

const REPLACE = {
  title: "Replace this flight's load?",
  message: "It already has one, which will be lost.",
  confirmLabel: "Replace",
  destructive: true,
};

type Props = { load: LoadFigures; onClose: () => void };

export const SaveLoadSheet = ({ load, onClose }: Props) => {
  const { data: flights = [] } = useFlightsForLoad(load.balloonId);
  const saving = useSaveLoad(load);

  const save = (flightId: string | null) =>
    saving.mutate(flightId, {
      onSuccess: () => {
        showDone(flightId ? "Load saved to the flight" : "Load kept for your next flight");
        onClose();
      },
    });

  return (
    <Sheet title="Save to a flight" onClose={onClose}>
      <View>
        <ListRow
          icon="clock-outline"
          title="My next flight"
          detail="In this balloon, within 24 hours"
          disabled={saving.isPending}
          onPress={() => save(null)}
        />
        {flights.map(({ id, status, site, takeoffAt, startedAt, balloonName, loadSavedAt }) => {
          const t = takeoffAt ?? startedAt;
          return (
            <ListRow
              key={id}
              icon={status === "recording" ? "record-circle-outline" : "airballoon-outline"}
              title={site || UNNAMED[status]}
              detail={dotted(formatShortDate(t), formatTime(t), balloonName)}
              disabled={saving.isPending}
              onPress={async () =>
                (loadSavedAt === null || (await askToConfirm(REPLACE))) && save(id)
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
};
