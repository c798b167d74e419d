import { sketchTrack } from "@crownline/core/logbook/sketch";
import { outlineTrack } from "@crownline/core/records/flight";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { useOutline } from "../../hooks/flights/useOutline";
import { useSettings } from "../../hooks/settings/useSettings";
import { usePalette } from "../../theme/palette";
import { RADIUS } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { BandedLine } from "./BandedLine";

const SIDE = 64;

type Props = { flightId: string };

export const TrackThumbnail = ({ flightId }: Props) => {
  const { tint, ink } = usePalette();
  const { bandHeightM } = useSettings();
  const outline = useOutline(flightId).data;
  const picture = useMemo(() => {
    if (!outline) return null;
    const sketch = sketchTrack(outlineTrack(outline), SIDE, bandHeightM);
    if (!sketch) return <Icon name="airballoon-outline" size={30} />;
    return (
      <Svg width={SIDE} height={SIDE}>
        <BandedLine {...sketch} outline={ink} />
      </Svg>
    );
  }, [outline, bandHeightM, ink]);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: tint }]}>
      {picture}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    borderRadius: RADIUS.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
