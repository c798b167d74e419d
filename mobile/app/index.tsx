import { HomeHeader } from "../components/home/HomeHeader";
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
    </Screen>
  );
};

export default Home;
