import { FlightGate } from "../../../components/flight/FlightGate";
import { TrackExplorer } from "../../../components/flight/TrackExplorer";

const ExploreTrack = () => (
  <FlightGate title="Flight">
    {(flight, points) => <TrackExplorer flight={flight} points={points} />}
  </FlightGate>
);

export default ExploreTrack;
