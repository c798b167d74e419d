import { describeCounts } from "@crownline/core/formats/overlay/wording";
import type { OverlaySummary } from "@crownline/core/records/overlay";
import { StyleSheet, View } from "react-native";
import { useChangeOverlay } from "../../hooks/overlays/useChangeOverlay";
import { GAP } from "../../theme/tokens";
import { SwitchRow } from "../ui/SwitchRow";

type Props = { overlay: OverlaySummary };

export const OverlaySwitch = ({ overlay }: Props) => {
  const changing = useChangeOverlay(overlay.id);
  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: overlay.colour }]} />
      <View style={styles.fill}>
        <SwitchRow
          title={overlay.name}
          detail={describeCounts(overlay.counts)}
          value={overlay.visible}
          onChange={(visible) => changing.mutate({ visible })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  stripe: { width: 8, height: 38, borderRadius: 4 },
  fill: { flex: 1 },
});
