import { formatQuantity } from "@crownline/core/display/figures";
import { router } from "expo-router";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useRecording } from "../../hooks/recording/useRecording";
import { useUnits } from "../../hooks/settings/useUnits";
import { canRecord, LocationNotice } from "../preflight/LocationNotice";
import { HeroButton } from "./HeroButton";

const PHASES = { waiting: "Waiting for take-off", flying: "Flying", landed: "Landed" };

export const RecordCard = () => {
  const access = useLocationAccess();
  const { altitude } = useUnits();
  const progress = useRecording((recording) => {
    if (!recording || recording.phase === "watching") return null;
    const { phase, latest, stopsAt } = recording;
    if (stopsAt !== null) return "Landing detected – stopping soon";
    return phase === "flying" && latest
      ? `${PHASES.flying} at ${formatQuantity(latest.altM, altitude)}`
      : PHASES[phase];
  });

  if (progress) {
    return (
      <HeroButton
        icon="airballoon"
        title="Back to flight"
        detail={`Recording · ${progress}`}
        onPress={() => router.navigate("/map")}
      />
    );
  }
  return (
    <>
      <HeroButton
        icon="record-circle-outline"
        title="Start recording"
        detail="Take-off is found for you"
        disabled={!canRecord(access)}
        onPress={() => router.navigate("/preflight")}
      />
      {!canRecord(access) && <LocationNotice />}
    </>
  );
};
