import { FlightGate } from "../../../components/flight/FlightGate";
import { FlightEditor } from "../../../components/review/FlightEditor";

const EditFlight = () => (
  <FlightGate title="Edit flight">
    {(flight, points) => <FlightEditor flight={flight} points={points} />}
  </FlightGate>
);

export default EditFlight;
