import { useLocalSearchParams } from "expo-router";
import { BalloonForm } from "../../components/balloons/BalloonForm";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { StateCard } from "../../components/ui/StateCard";
import { useBalloons } from "../../hooks/balloons/useBalloons";

const EditBalloon = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const balloons = useBalloons();
  const balloon = balloons.data?.find((each) => each.id === id);
  if (balloon) return <BalloonForm balloon={balloon} />;
  return (
    <Screen title="Edit balloon">
      <Loaded query={balloons} what="this balloon">
        {() => (
          <StateCard
            icon="airballoon-outline"
            title="This balloon was deleted"
            hint="Its flights are still in your logbook."
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default EditBalloon;
