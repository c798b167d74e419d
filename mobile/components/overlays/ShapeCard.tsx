import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GAP, TARGET } from "../../theme/tokens";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import type { TappedShape } from "./tappedShape";

const ICONS = { point: "map-marker", line: "vector-polyline", polygon: "vector-polygon" } as const;

type Props = { shape: TappedShape; action?: ReactNode; onClose: () => void };

/** What was tapped on the map, and below it the other shapes at that spot. */
export const ShapeCard = ({ shape, action, onClose }: Props) => {
  const { rule } = usePalette();
  return (
    <Card role="group" aria-label="Overlay shape" style={styles.card}>
      <ScrollView tabIndex={0} persistentScrollbar style={styles.list}>
        {[shape, ...shape.alsoHere].map(
          ({ kind, name, description, overlayName, colour }, index) => (
            <View
              key={index}
              style={[styles.entry, index > 0 && styles.later, { borderColor: rule }]}
            >
              <View style={styles.heading}>
                <View style={[styles.badge, { backgroundColor: colour }]}>
                  <Icon name={ICONS[kind]} size={22} tone="onSky" />
                </View>
                <View style={styles.names}>
                  <Words kind="heading">{name}</Words>
                  <Words kind="small" tone="muted" numberOfLines={1}>
                    {index === 0 &&
                      shape.alsoHere.length > 0 &&
                      `1 of ${shape.alsoHere.length + 1} here · `}
                    {overlayName}
                  </Words>
                </View>
              </View>
              {description ? <Words selectable>{description}</Words> : null}
            </View>
          ),
        )}
      </ScrollView>
      {action}
      <Touchable aria-label="Close" onPress={onClose} style={styles.close}>
        <Icon name="close" size={26} tone="muted" />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: GAP },
  list: { maxHeight: 150, marginRight: TARGET.flight - 2 * GAP },
  entry: { gap: 6 },
  later: { marginTop: 10, paddingTop: 10, borderTopWidth: 1 },
  heading: { flexDirection: "row", gap: GAP },
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
  },
  names: { flex: 1 },
  close: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TARGET.flight,
    height: TARGET.flight,
    alignItems: "center",
    justifyContent: "center",
  },
});
