import type { ForecastWind } from "@crownline/core/protocol/forecast";
import { View } from "react-native";
import { Icon } from "../ui/Icon";
import { towardsDeg } from "./windWords";

type Props = { wind: ForecastWind; size: number };

/** Points the way that a balloon will go. */
export const DriftArrow = ({ wind, size }: Props) => (
  <View style={{ transform: [{ rotate: `${towardsDeg(wind)}deg` }] }}>
    <Icon name="arrow-up-thick" size={size} />
  </View>
);
