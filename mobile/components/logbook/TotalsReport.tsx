import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import {
  monthlyTotals,
  recentTotals,
  totalsBy,
  totalsByYear,
} from "@crownline/core/logbook/totals";
import { dotted, PILOT_FUNCTION_NAMES } from "@crownline/core/logbook/wording";
import { MINUTE_MS } from "@crownline/core/time";
import { useNow } from "../../hooks/useNow";
import { Card } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { MonthlyChart } from "./MonthlyChart";
import { TotalFigures } from "./TotalFigures";
import { TotalsTable } from "./TotalsTable";

const balloonOf = (flight: ListedFlight) =>
  dotted(flight.balloonName, flight.balloonRegistration) || "No balloon";
const functionOf = (flight: ListedFlight) => PILOT_FUNCTION_NAMES[flight.pilotFunction];

type Props = { flights: readonly ListedFlight[] };

export const TotalsReport = ({ flights }: Props) => {
  const now = useNow(MINUTE_MS);
  const newest = flights[0];
  return (
    <>
      <Card>
        <TotalFigures flights={flights} />
      </Card>
      <TotalsTable title="Recency" subject="Period" rows={recentTotals(flights, now)} />
      {newest && (
        <>
          <SectionTitle>Hours by month</SectionTitle>
          <MonthlyChart months={monthlyTotals(flights, newest.takeoffAt, 12)} />
          <TotalsTable title="By year" subject="Year" rows={totalsByYear(flights)} />
          <TotalsTable title="By balloon" subject="Balloon" rows={totalsBy(flights, balloonOf)} />
          <TotalsTable
            title="By function"
            subject="Function"
            rows={totalsBy(flights, functionOf)}
          />
        </>
      )}
    </>
  );
};
