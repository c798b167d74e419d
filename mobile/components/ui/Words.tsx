import { Text, type TextProps } from "react-native";
import { type Tone, usePalette } from "../../theme/palette";
import { TEXT_STYLES } from "../../theme/tokens";

type Props = TextProps & { kind?: keyof typeof TEXT_STYLES; tone?: Tone; centred?: boolean };

export const Words = ({ kind = "body", tone = "ink", centred, style, ...text }: Props) => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={kind === "figure" || kind === "label" ? 1.25 : 1.8}
      style={[
        TEXT_STYLES[kind],
        { color: palette[tone] },
        centred && { textAlign: "center" },
        style,
      ]}
      {...text}
    />
  );
};
