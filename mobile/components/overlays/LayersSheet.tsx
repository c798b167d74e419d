import { formatCount } from "@crownline/core/display/figures";
import { router } from "expo-router";
import { useStore } from "zustand";
import { useOnline } from "../../hooks/useOnline";
import { useOverlays } from "../../hooks/overlays/useOverlays";
import { useRuntime } from "../../providers/RuntimeProvider";
import { MapTypeChoice } from "../map/MapTypeChoice";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { OverlaySwitch } from "./OverlaySwitch";

type Props = { onClose: () => void };

export const LayersSheet = ({ onClose }: Props) => {
  const overlays = useOverlays().data ?? [];
  const online = useOnline();
  const ready = useStore(useRuntime().tiles.areas).filter(({ status }) => status === "ready");
  const open = (route: "/overlays" | "/offline-maps") => {
    onClose();
    router.navigate(route);
  };
  return (
    <Sheet title="Map layers" onClose={onClose}>
      <MapTypeChoice />
      {!online && (
        <Notice
          icon="cloud-off-outline"
          title="No signal"
          detail="The map shows only the areas that you have downloaded."
        />
      )}
      {overlays.map((overlay) => (
        <OverlaySwitch key={overlay.id} overlay={overlay} />
      ))}
      <ListRow
        icon="layers-outline"
        title="Overlays"
        detail="Import power lines, zones and targets"
        onPress={() => open("/overlays")}
      />
      <ListRow
        icon="download-outline"
        title="Offline maps"
        detail={
          ready.length > 0 ? `${formatCount(ready.length, "area")} ready` : "No area downloaded"
        }
        onPress={() => open("/offline-maps")}
      />
    </Sheet>
  );
};
