import { router } from "expo-router";
import { MapTypeChoice } from "../map/MapTypeChoice";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

export const MapSettings = () => (
  <Card>
    <MapTypeChoice />
    <ListRow
      icon="download-outline"
      title="Offline maps"
      detail="Keep your flying area on the phone"
      onPress={() => router.navigate("/offline-maps")}
    />
  </Card>
);
