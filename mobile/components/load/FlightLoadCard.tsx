import { useFlightLoad } from "../../hooks/load/useFlightLoad";
import { useUnits } from "../../hooks/settings/useUnits";
import { Card } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { LoadResult } from "./LoadResult";
import { verdictOn } from "./loadWords";
import { LoadWorking } from "./LoadWorking";

type Props = { flightId: string };

/** Nothing, for a flight with no saved load. */
export const FlightLoadCard = ({ flightId }: Props) => {
  const { data: load } = useFlightLoad(flightId);
  const units = useUnits();
  if (!load) return null;
  return (
    <>
      <SectionTitle>Load</SectionTitle>
      <Card>
        <LoadResult liftKg={load.liftKg} load={load} verdict={verdictOn(load, units)} />
        <LoadWorking load={load} />
      </Card>
    </>
  );
};
