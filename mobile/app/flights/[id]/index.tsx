import { FlightGate } from "../../../components/flight/FlightGate";
import { FlightDetail } from "../../../components/flight/FlightDetail";

const ShowFlight = () => (
  <FlightGate title="Flight">
    {(flight, points) => <FlightDetail flight={flight} points={points} />}
  </FlightGate>
);

export default ShowFlight;
