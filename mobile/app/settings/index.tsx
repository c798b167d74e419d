import { router } from "expo-router";
import { DisplaySettings } from "../../components/settings/DisplaySettings";
import { MapSettings } from "../../components/settings/MapSettings";
import { RecordingSettings } from "../../components/settings/RecordingSettings";
import { SharingSettings } from "../../components/settings/SharingSettings";
import { Card } from "../../components/ui/Card";
import { ListRow } from "../../components/ui/ListRow";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";

const Settings = () => (
  <Screen title="Settings">
    <DisplaySettings />
    <SectionTitle>Live sharing</SectionTitle>
    <SharingSettings />
    <SectionTitle>Recording</SectionTitle>
    <RecordingSettings />
    <SectionTitle>Map</SectionTitle>
    <MapSettings />
    <Card>
      <ListRow
        icon="information-outline"
        title="About"
        detail="Version, privacy and credits"
        onPress={() => router.navigate("/settings/about")}
      />
    </Card>
  </Screen>
);

export default Settings;
