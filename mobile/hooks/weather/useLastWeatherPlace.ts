import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import { findLatestFlight } from "../../services/storage/flights";
import { findLastForecastPlace } from "../../services/storage/forecastCache";

/** The place of the newest cached forecast, or else the last launch site, or else null. */
export const useLastWeatherPlace = () => {
  const { database, clock } = useRuntime();
  const lastLaunch = async () => {
    const start = (await findLatestFlight(database, "saved"))?.outline[0];
    return start ? { lat: start[0], lon: start[1] } : null;
  };
  return useQuery({
    queryKey: ["forecastCache", "lastPlace"],
    queryFn: async () => (await findLastForecastPlace(database, clock.now())) ?? lastLaunch(),
    gcTime: 0,
  });
};
