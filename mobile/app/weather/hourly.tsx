import { Redirect, useLocalSearchParams } from "expo-router";
import { HourlyForecast } from "../../components/weather/HourlyForecast";
import { readLaunchParams } from "../../utils/launchParams";

const HourlyScreen = () => {
  const launch = readLaunchParams(useLocalSearchParams());
  return launch ? (
    <HourlyForecast cell={launch.place} opensAt={launch.t} />
  ) : (
    <Redirect href="/weather" />
  );
};

export default HourlyScreen;
