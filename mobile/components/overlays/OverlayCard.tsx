import { describeLeftOut } from "@crownline/core/formats/overlay/wording";
import type { OverlaySummary } from "@crownline/core/records/overlay";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeOverlay } from "../../hooks/overlays/useChangeOverlay";
import { useDeleteOverlay } from "../../hooks/overlays/useDeleteOverlay";
import { GUTTER } from "../../theme/tokens";
import { askToConfirm } from "../../utils/confirm";
import { TextPrompt } from "../form/TextPrompt";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { IconAction } from "../ui/IconAction";
import { Notice } from "../ui/Notice";
import { ColourSheet } from "./ColourSheet";
import { nameRule } from "./nameRule";
import { OverlayPreview } from "./OverlayPreview";
import { OverlaySwitch } from "./OverlaySwitch";

type Props = { overlay: OverlaySummary };

export const OverlayCard = ({ overlay }: Props) => {
  const navigation = useNavigation();
  const changing = useChangeOverlay(overlay.id);
  const deleting = useDeleteOverlay();
  const [editing, setEditing] = useState<"name" | "colour" | null>(null);
  const close = () => setEditing(null);
  const leftOut = describeLeftOut(overlay.leftOut);

  const openMap = () => {
    // In flight the Live Map lies beneath this screen, and a second one would run beside it.
    const isBeneath = navigation.getState()?.routes.some(({ name }) => name === "map");
    router[isBeneath ? "dismissTo" : "navigate"]({
      pathname: "/map",
      params: { overlay: overlay.id },
    });
  };

  const remove = async () => {
    const agreed = await askToConfirm({
      title: `Delete ${overlay.name}?`,
      message: `Its shapes leave the map. The file ${overlay.fileName} stays where it is.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (agreed) deleting.mutate(overlay.id);
  };

  return (
    <Card flush role="group" aria-label={overlay.name}>
      <OverlayPreview overlay={overlay} />
      <View style={styles.body}>
        <OverlaySwitch overlay={overlay} />
        {leftOut ? <Notice kind="warning" title="Left out" detail={leftOut} /> : null}
        <View style={styles.actions}>
          <ActionButton
            label="Show on map"
            look="tint"
            compact
            onPress={() =>
              overlay.visible
                ? openMap()
                : changing.mutate({ visible: true }, { onSuccess: openMap })
            }
            style={styles.fill}
          />
          <IconAction
            icon="palette-outline"
            label="Change colour"
            ground="tint"
            onPress={() => setEditing("colour")}
          />
          <IconAction
            icon="pencil-outline"
            label="Rename overlay"
            ground="tint"
            onPress={() => setEditing("name")}
          />
          <IconAction
            icon="trash-can-outline"
            label="Delete overlay"
            tone="danger"
            ground="dangerTint"
            onPress={remove}
          />
        </View>
      </View>
      {editing === "colour" && (
        <ColourSheet
          colour={overlay.colour}
          onChoose={(colour) => changing.mutate({ colour }, { onSuccess: close })}
          onClose={close}
        />
      )}
      {editing === "name" && (
        <TextPrompt
          title="Rename overlay"
          label="Name"
          value={overlay.name}
          rule={nameRule}
          busy={changing.isPending}
          onSave={(name) => changing.mutate({ name }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  body: { padding: GUTTER, paddingTop: 8, gap: 8 },
  actions: { flexDirection: "row", gap: 8 },
  fill: { flex: 1 },
});
