import { router } from "expo-router";
import { BalloonCard } from "../../components/balloons/BalloonCard";
import { ActionButton } from "../../components/ui/ActionButton";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { StateCard } from "../../components/ui/StateCard";
import { useBalloons } from "../../hooks/balloons/useBalloons";

const Balloons = () => (
  <Screen
    title="Balloons"
    footer={
      <ActionButton
        label="Add balloon"
        icon="plus"
        look="raised"
        onPress={() => router.navigate("/balloons/new")}
      />
    }
  >
    <Loaded query={useBalloons()} what="your balloons">
      {(balloons) =>
        balloons.length === 0 ? (
          <StateCard
            icon="airballoon-outline"
            title="No balloons yet"
            hint="Add the balloon that you fly, to work out its load and count its hours."
          />
        ) : (
          balloons.map((balloon) => <BalloonCard key={balloon.id} balloon={balloon} />)
        )
      }
    </Loaded>
  </Screen>
);

export default Balloons;
