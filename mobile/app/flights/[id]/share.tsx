import { FlightGate } from "../../../components/flight/FlightGate";
import { ShareFlight } from "../../../components/share/ShareFlight";

const ShareScreen = () => (
  <FlightGate title="Share flight">
    {(flight, points) => <ShareFlight flight={flight} points={points} />}
  </FlightGate>
);

export default ShareScreen;
