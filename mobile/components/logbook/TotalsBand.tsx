import type { ListedFlight } from "@crownline/core/logbook/listedFlight";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { COLUMN, GAP, GUTTER, SHADOW } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { TotalFigures } from "./TotalFigures";

type Props = { flights: readonly ListedFlight[]; onPress: () => void };

/** Has no label of its own, so that a screen reader reads out its figures. */
export const TotalsBand = ({ flights, onPress }: Props) => {
  const { card } = usePalette();
  return (
    <Touchable
      accessibilityHint="Opens totals by period, year and balloon"
      onPress={onPress}
      style={[SHADOW, { backgroundColor: card }]}
    >
      <View style={styles.figures}>
        <TotalFigures flights={flights} />
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="muted" size={22} />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  figures: {
    ...COLUMN,
    justifyContent: "center",
    paddingVertical: GAP,
    paddingLeft: 8,
    paddingRight: GUTTER + GAP,
  },
  chevron: { position: "absolute", right: 6 },
});
