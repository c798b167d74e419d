import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAreaCommand } from "../../hooks/tiles/useAreaCommand";
import { useWatched } from "../../hooks/useWatched";
import { useRuntime } from "../../providers/RuntimeProvider";
import { GAP, TARGET } from "../../theme/tokens";
import { askToConfirm } from "../../utils/confirm";
import { TextPrompt } from "../form/TextPrompt";
import { nameRule } from "../overlays/nameRule";
import { Card } from "../ui/Card";
import { IconAction } from "../ui/IconAction";
import { RoundIcon } from "../ui/RoundIcon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { AreaFigures } from "./AreaFigures";
import { AreaStatus } from "./AreaStatus";

const STATES = {
  ready: { word: "Ready", name: "check-bold", tone: "good", ground: "goodTint" },
  downloading: { word: "Downloading", name: "download", tone: "primary", ground: "tint" },
  queued: { word: "In the queue", name: "timer-sand", tone: "primary", ground: "tint" },
  failed: { word: "Incomplete", name: "alert-outline", tone: "warning", ground: "warningTint" },
  deleting: { word: "Deleting", name: "trash-can-outline", tone: "muted", ground: "rule" },
} as const;

type Props = { area: OfflineArea; onShow: () => void };

export const AreaCard = ({ area, onShow }: Props) => {
  const { id, name, minZoom, maxZoom } = area;
  const progress = useWatched(useRuntime().tiles.areas.progress, (now) =>
    now?.areaId === id ? now : null,
  );
  const renaming = useAreaCommand();
  const deleting = useAreaCommand();
  const [isRenaming, setRenaming] = useState(false);
  const close = () => setRenaming(false);
  const status = area.status === "downloading" && !progress ? "queued" : area.status;
  const { word, ...icon } = STATES[deleting.isPending ? "deleting" : status];

  const remove = async () => {
    const agreed = await askToConfirm({
      title: `Delete ${name}?`,
      message: "Without signal its map will be blank, except where another area covers it.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (agreed) deleting.mutate((areas) => areas.remove(id));
  };

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.heading}>
        <Touchable
          accessibilityHint="Shows the area on the map"
          onPress={onShow}
          style={styles.title}
        >
          <RoundIcon {...icon} />
          <View style={styles.fill}>
            <Words kind="heading" numberOfLines={2}>
              {name}
            </Words>
            <Words kind="small" tone={icon.tone}>
              {word} · zoom{"\u00A0"}
              {minZoom === maxZoom ? minZoom : `${minZoom}–${maxZoom}`}
            </Words>
          </View>
        </Touchable>
        <IconAction icon="pencil-outline" label="Rename area" onPress={() => setRenaming(true)} />
        <IconAction
          icon="trash-can-outline"
          label="Delete area"
          tone="danger"
          disabled={deleting.isPending}
          onPress={remove}
        />
      </View>
      <AreaFigures
        bounds={area.bounds}
        tileCount={area.tileCount}
        bytes={(progress ?? area).bytes}
        sizeLabel="On phone"
      />
      {area.status !== "ready" && !deleting.isPending && (
        <AreaStatus key={area.status} area={area} progress={progress} />
      )}
      {isRenaming && (
        <TextPrompt
          title="Rename area"
          label="Name"
          value={name}
          rule={nameRule}
          busy={renaming.isPending}
          onSave={(text) =>
            renaming.mutate((areas) => areas.rename(id, text), { onSuccess: close })
          }
          onClose={close}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: "row", marginRight: -GAP },
  title: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, minHeight: TARGET.ground },
  fill: { flex: 1 },
});
