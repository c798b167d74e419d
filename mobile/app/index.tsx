import { HomeHeader } from "../components/home/HomeHeader";
import { RecordCard } from "../components/home/RecordCard";
import { Shortcuts } from "../components/home/Shortcuts";
import { Screen } from "../components/ui/Screen";

const Home = () => (
  <Screen>
    <HomeHeader />
    <RecordCard />
    <Shortcuts />
  </Screen>
);

export default Home;
