import { router } from "expo-router";
import { ActionButton } from "../components/ui/ActionButton";
import { Screen } from "../components/ui/Screen";
import { StateCard } from "../components/ui/StateCard";

const NotFound = () => (
  <Screen title="Crownline">
    <StateCard
      icon="compass-off-outline"
      title="Nothing here"
      hint="The link that you followed leads to no screen of Crownline."
    >
      <ActionButton
        label="Back to Home"
        icon="home-outline"
        onPress={() => router.dismissTo("/")}
      />
    </StateCard>
  </Screen>
);

export default NotFound;
