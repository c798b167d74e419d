import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { Text, type TextProps } from "react-native";
import type { Tone } from "../../theme/palette";
import { FONT } from "../../theme/tokens";

type Props = TextProps & { size: number; font?: keyof typeof FONT; tone?: Tone };

/** Text in the picture, which follows neither dark mode nor the phone's text size. */
export const PictureWords = ({ size, font = "medium", tone = "muted", style, ...text }: Props) => (
  <Text
    allowFontScaling={false}
    style={[{ fontFamily: FONT[font], fontSize: size, color: LIGHT_PALETTE[tone] }, style]}
    {...text}
  />
);
