import { router } from "expo-router";
import { ActionButton } from "../ui/ActionButton";
import { StateCard } from "../ui/StateCard";

export const NoFlights = () => (
  <StateCard
    icon="book-open-variant"
    title="No flights yet"
    hint="Record a flight and it appears here. To bring your history, import tracks or restore a backup from the menu above."
  >
    <ActionButton
      label="Add a flight by hand"
      icon="plus"
      look="tint"
      onPress={() => router.navigate("/flights/new")}
    />
  </StateCard>
);
