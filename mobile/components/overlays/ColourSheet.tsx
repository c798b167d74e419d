import { OVERLAY_COLOURS } from "@crownline/core/display/overlayColours";
import { StyleSheet, View } from "react-native";
import { GAP, TARGET } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

type Props = { colour: string; onChoose: (colour: string) => void; onClose: () => void };

export const ColourSheet = ({ colour, onChoose, onClose }: Props) => (
  <Sheet title="Colour on the map" onClose={onClose}>
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {OVERLAY_COLOURS.map(({ name, value }) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === colour}
          onPress={() => onChoose(value)}
          style={styles.choice}
        >
          <View style={[styles.swatch, { backgroundColor: value }]}>
            {value === colour && <Icon name="check-bold" size={28} tone="onSky" />}
          </View>
          <Words kind="small" centred maxFontSizeMultiplier={1.3}>
            {name}
          </Words>
        </Touchable>
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: GAP },
  choice: { width: "25%", alignItems: "center", gap: 4 },
  swatch: {
    width: TARGET.flight,
    height: TARGET.flight,
    borderRadius: TARGET.flight / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
