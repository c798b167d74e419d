import { router } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { AreaCard } from "../../components/offline/AreaCard";
import { AreasMap } from "../../components/offline/AreasMap";
import { DownloadNotice } from "../../components/offline/DownloadNotice";
import { ActionButton } from "../../components/ui/ActionButton";
import { Screen } from "../../components/ui/Screen";
import { StateCard } from "../../components/ui/StateCard";
import { useRuntime } from "../../providers/RuntimeProvider";

const OfflineMaps = () => {
  const { tiles } = useRuntime();
  const areas = useStore(tiles.areas);
  const config = useStore(tiles.config);
  const [focus, setFocus] = useState<{ id: string } | null>(null);
  return (
    <Screen
      title="Offline maps"
      band={areas.length > 0 && <AreasMap areas={areas} focus={focus} />}
      footer={
        <ActionButton
          label="Add an area"
          icon="plus"
          look="raised"
          disabled={!config?.downloadable}
          onPress={() => router.navigate("/offline-maps/new")}
        />
      }
    >
      <DownloadNotice />
      {areas.length === 0 && (
        <StateCard
          icon="map-outline"
          title="No offline maps yet"
          hint="Signal fades aloft and in the fields where you land. Download the area where you fly, and its map is always there."
        />
      )}
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} onShow={() => setFocus({ id: area.id })} />
      ))}
    </Screen>
  );
};

export default OfflineMaps;
