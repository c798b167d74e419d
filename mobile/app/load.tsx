import { router, useLocalSearchParams } from "expo-router";
import { LoadCalculator } from "../components/load/LoadCalculator";
import { ActionButton } from "../components/ui/ActionButton";
import { Loaded } from "../components/ui/Loaded";
import { Screen } from "../components/ui/Screen";
import { StateCard } from "../components/ui/StateCard";
import { useBalloons } from "../hooks/balloons/useBalloons";
import { useLoadDraft } from "../hooks/load/useLoadDraft";
import { readLaunchParams } from "../utils/launchParams";

const LoadScreen = () => {
  const launch = readLaunchParams(useLocalSearchParams());
  const balloons = useBalloons();
  const draft = useLoadDraft();

  if (balloons.data?.length && draft.data !== undefined) {
    return <LoadCalculator balloons={balloons.data} saved={draft.data} launch={launch} />;
  }
  return (
    <Screen title="Load calculator">
      <Loaded<unknown> query={balloons.data?.length ? draft : balloons} what="the load calculator">
        {() => (
          <StateCard
            icon="weight-kilogram"
            title="No balloons yet"
            hint="The lift comes from a balloon's volume and envelope temperature, so add yours first."
          >
            <ActionButton
              label="Add balloon"
              icon="plus"
              onPress={() => router.push("/balloons/new")}
            />
          </StateCard>
        )}
      </Loaded>
    </Screen>
  );
};

export default LoadScreen;
