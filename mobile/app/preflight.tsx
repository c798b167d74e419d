import { PreflightSheet } from "../components/preflight/PreflightSheet";
import { useBalloons } from "../hooks/balloons/useBalloons";
import { useLatestFlight } from "../hooks/flights/useLatestFlight";

const Preflight = () => {
  const balloons = useBalloons();
  const lastFlight = useLatestFlight("saved");
  if (balloons.isPending || lastFlight.isPending) return null;
  // A list that cannot be read must not keep the pilot from recording.
  return (
    <PreflightSheet balloons={balloons.data ?? []} usualBalloonId={lastFlight.data?.balloonId} />
  );
};

export default Preflight;
