import { formatValue } from "@crownline/core/display/figures";
import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import type { Units } from "@crownline/core/display/units";
import type { Forecast, WindLevel } from "@crownline/core/protocol/forecast";
import { cellKey } from "@crownline/core/weather/grid";
import { hourAt } from "@crownline/core/weather/hours";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { MapMarker } from "../../types/map";
import { Words } from "../ui/Words";
import { describeWind, towardsDeg } from "./windWords";

const SIZE = { width: 60, height: 60 };
const MIDDLE = { x: 0.5, y: 0.5 };
const NORTH_ARROW = "M30 1.5 41 15H34V57L30 54 26 57V15H19Z";

// The map is light whatever the theme.
const { card, ink, primary } = LIGHT_PALETTE;

type Props = { speed: string; degrees: number };

const WindArrow = ({ speed, degrees }: Props) => (
  <View style={styles.face}>
    <View style={StyleSheet.absoluteFill}>
      <Svg {...SIZE}>
        <Path
          d={NORTH_ARROW}
          transform={`rotate(${degrees} 30 30)`}
          fill={primary}
          stroke={card}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle cx={30} cy={30} r={12} fill={card} stroke={primary} strokeWidth={2.5} />
      </Svg>
    </View>
    <Words kind="figure" allowFontScaling={false} style={styles.speed}>
      {speed}
    </Words>
  </View>
);

/** An arrow for each forecast that has a wind at this time and level. Its id is the cell's key. */
export const windMarkers = (
  field: readonly Forecast[],
  { t, level, units }: { t: number; level: WindLevel; units: Units },
): MapMarker[] =>
  field.flatMap((forecast) => {
    const wind = hourAt(forecast, t)?.winds[level];
    if (!wind) return [];
    const speed = formatValue(wind.speedMs, units.speed);
    const degrees = Math.round(towardsDeg(wind));
    return {
      id: cellKey(forecast),
      position: { lat: forecast.lat, lon: forecast.lon },
      label: `Wind ${describeWind(wind, units)}`,
      face: <WindArrow speed={speed} degrees={degrees} />,
      faceKey: `${speed} ${degrees}`,
      size: SIZE,
      anchor: MIDDLE,
    };
  });

const styles = StyleSheet.create({
  face: { ...SIZE, alignItems: "center", justifyContent: "center" },
  speed: { fontSize: 15, color: ink },
});
