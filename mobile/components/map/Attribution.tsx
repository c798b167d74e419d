import { StyleSheet } from "react-native";
import { usePalette } from "../../theme/palette";
import { Words } from "../ui/Words";

type Props = { text: string; bottom?: number };

/** Sits in the bottom right corner of a map. */
export const Attribution = ({ text, bottom = 0 }: Props) => {
  const { card } = usePalette();
  return (
    <Words
      kind="fine"
      maxFontSizeMultiplier={1}
      style={[styles.text, { bottom, backgroundColor: card }]}
    >
      {text}
    </Words>
  );
};

const styles = StyleSheet.create({
  text: {
    position: "absolute",
    right: 0,
    paddingLeft: 6,
    paddingRight: 12,
    fontSize: 10,
    borderTopLeftRadius: 6,
    pointerEvents: "none",
  },
});
