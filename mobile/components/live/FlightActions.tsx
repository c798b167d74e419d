import { memo } from "react";
import { StyleSheet } from "react-native";
import { useFlightSheet } from "../../hooks/live/useFlightSheet";
import { useLiveState } from "../../hooks/live/useLiveState";
import { useStopFlight } from "../../hooks/recording/useStopFlight";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { CrewLinkSheet } from "./CrewLinkSheet";
import { HoldToStop } from "./HoldToStop";
import { MAP_GAP } from "./layout";

type Props = { flightId: string };

const Actions = ({ flightId }: Props) => {
  const { withCrew, watchers } = useLiveState();
  const stopping = useStopFlight();
  const [sheet, setSheet] = useFlightSheet<"crewLink">();
  return (
    <>
      <Columns style={styles.row}>
        <ActionButton
          label={
            !withCrew ? "Crew link off" : watchers > 0 ? `Crew link · ${watchers}` : "Crew link"
          }
          icon={withCrew ? "access-point" : "access-point-off"}
          look="raised"
          onPress={() => setSheet("crewLink")}
          style={styles.link}
        />
        <HoldToStop busy={stopping.isPending} onStop={stopping.mutate} />
      </Columns>
      {sheet && <CrewLinkSheet flightId={flightId} onClose={() => setSheet(null)} />}
    </>
  );
};

export const FlightActions = memo(Actions);

const styles = StyleSheet.create({
  row: { gap: MAP_GAP },
  link: { flexGrow: 1, paddingHorizontal: 6 },
});
