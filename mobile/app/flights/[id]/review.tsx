import { FlightGate } from "../../../components/flight/FlightGate";
import { FlightReview } from "../../../components/review/FlightReview";

const ReviewFlight = () => (
  <FlightGate title="Review flight" status="review">
    {(flight, points) => <FlightReview key={flight.stoppedAt} flight={flight} points={points} />}
  </FlightGate>
);

export default ReviewFlight;
