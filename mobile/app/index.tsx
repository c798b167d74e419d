import { UnsentLandingNotice } from "../components/flight/UnsentLandingNotice";
import { HomeHeader } from "../components/home/HomeHeader";
import { LastFlight } from "../components/home/LastFlight";
import { RecordCard } from "../components/home/RecordCard";
import { Shortcuts } from "../components/home/Shortcuts";
import { WaitingFlight } from "../components/home/WaitingFlight";
import { Screen } from "../components/ui/Screen";
import { useSettleRestore } from "../hooks/transfer/useSettleRestore";

const Home = () => {
  useSettleRestore();
  return (
    <Screen>
      <HomeHeader />
      <RecordCard />
      <UnsentLandingNotice />
      <WaitingFlight />
      <Shortcuts />
      <LastFlight />
    </Screen>
  );
};

export default Home;
