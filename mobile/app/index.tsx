import { HomeHeader } from "../components/home/HomeHeader";
import { LastFlight } from "../components/home/LastFlight";
import { RecordCard } from "../components/home/RecordCard";
import { Shortcuts } from "../components/home/Shortcuts";
import { Screen } from "../components/ui/Screen";
import { useSettleRestore } from "../hooks/useSettleRestore";

const Home = () => {
  useSettleRestore();
  return (
    <Screen>
      <HomeHeader />
      <RecordCard />
      <Shortcuts />
      <LastFlight />
    </Screen>
  );
};

export default Home;
