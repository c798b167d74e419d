import { formatQuantity, formatValue } from "@crownline/core/display/figures";
import type { Profile } from "@crownline/core/flight/profile";
import { pictureLegend } from "@crownline/core/picture/pictureLegend";
import { StyleSheet, View } from "react-native";
import type { SharedFlight } from "../../services/transfer/sharedFlight";
import { PictureWords } from "./PictureWords";

type Props = { shared: SharedFlight; profile: Profile; scale: number };

export const PictureLegend = ({ shared: { units, bandHeightM }, profile, scale }: Props) => {
  const { colours, fromM, toM, repeats } = pictureLegend(profile, bandHeightM);
  const stripe = {
    width: Math.round(Math.min(20, 96 / colours.length) * scale),
    height: 7 * scale,
  };
  return (
    <>
      <PictureWords size={10 * scale}>{formatValue(fromM, units.altitude)}</PictureWords>
      <View style={styles.stripes}>
        {colours.map((backgroundColor, index) => (
          <View key={index} style={[stripe, { backgroundColor }]} />
        ))}
      </View>
      <PictureWords size={10 * scale}>
        {formatQuantity(toM, units.altitude)}
        {repeats && ", repeating"}
      </PictureWords>
    </>
  );
};

const styles = StyleSheet.create({
  stripes: { flexDirection: "row" },
});
