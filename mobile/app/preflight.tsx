import { PreflightSheet } from "../components/preflight/PreflightSheet";
import { useBalloons } from "../hooks/useBalloons";
import { useUsualBalloon } from "../hooks/useUsualBalloon";

const Preflight = () => {
  const balloons = useBalloons();
  const usual = useUsualBalloon();
  // A list that cannot be read must not keep the pilot from recording.
  if (!balloons.isFetchedAfterMount || !usual.isFetchedAfterMount) return null;
  return <PreflightSheet balloons={balloons.data ?? []} usualBalloonId={usual.data} />;
};

export default Preflight;
