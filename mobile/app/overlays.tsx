import { OverlayCard } from "../components/overlays/OverlayCard";
import { ActionButton } from "../components/ui/ActionButton";
import { Loaded } from "../components/ui/Loaded";
import { Screen } from "../components/ui/Screen";
import { StateCard } from "../components/ui/StateCard";
import { useImportOverlay } from "../hooks/overlays/useImportOverlay";
import { useOverlays } from "../hooks/overlays/useOverlays";
import { usePickFiles } from "../hooks/transfer/usePickFiles";

const Overlays = () => {
  const picking = usePickFiles();
  const importing = useImportOverlay();
  return (
    <Screen
      title="Overlays"
      footer={
        <ActionButton
          label={importing.isPending ? "Reading the file" : "Import KML"}
          icon="file-import-outline"
          look="raised"
          busy={importing.isPending}
          onPress={() =>
            picking.mutate({ multiple: false, onPicked: ([file]) => importing.mutate(file) })
          }
        />
      }
    >
      <Loaded query={useOverlays()} what="your overlays">
        {(overlays) =>
          overlays.length === 0 ? (
            <StateCard
              icon="layers-outline"
              title="No overlays yet"
              hint="Import a KML or KMZ file of up to 5 MB to see power lines, prohibited zones and targets on the map as you fly."
            />
          ) : (
            overlays.map((overlay) => <OverlayCard key={overlay.id} overlay={overlay} />)
          )
        }
      </Loaded>
    </Screen>
  );
};

export default Overlays;
