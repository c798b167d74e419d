import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { type Tone, usePalette } from "../../theme/palette";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone };

export const Icon = ({ name, size = 24, tone = "primary" }: Props) => {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[tone]} aria-hidden />;
};
