import { formatQuantity } from "@crownline/core/display/figures";
import { altitudeProfile, type Profile } from "@crownline/core/flight/profile";
import type { TrackSample } from "@crownline/core/flight/track";
import type { FlightTimes } from "@crownline/core/logbook/times";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useSettings } from "../../hooks/settings/useSettings";
import { useSize } from "../../hooks/useSize";
import { useUnits } from "../../hooks/settings/useUnits";
import { usePalette } from "../../theme/palette";
import { BandedLine } from "./BandedLine";

type Props = {
  track: readonly TrackSample[];
  height: number;
  /** What lies outside is grey. */
  flown?: FlightTimes;
  /** Handles, drawn over the profile. */
  children?: (profile: Profile) => ReactNode;
};

export const AltitudeProfile = ({ track, height, flown, children }: Props) => {
  const palette = usePalette();
  const { altitude } = useUnits();
  const { bandHeightM } = useSettings();
  const [size, onLayout] = useSize();

  const drawn = useMemo(() => {
    const profile = size && altitudeProfile(track, size, bandHeightM);
    if (!profile) return null;
    const grey = (
      <Svg {...size}>
        <Path d={profile.area} fill={palette.rule} opacity={0.6} />
        <Path
          d={profile.line}
          fill="none"
          stroke={palette.outline}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
    const coloured = (
      <Svg {...size}>
        <Path d={profile.area} fill={palette.tint} />
        <BandedLine line={profile.line} bands={profile.bands} outline={palette.ink} />
      </Svg>
    );
    return { profile, grey, coloured, width: size.width };
  }, [track, size, bandHeightM, palette]);

  if (!drawn) return <View onLayout={onLayout} style={{ height }} />;
  const { profile, grey, coloured, width } = drawn;
  const left = flown ? Math.max(0, profile.xAt(flown.takeoffAt)) : 0;
  const right = flown ? Math.max(0, width - profile.xAt(flown.landingAt)) : 0;
  const [lowest, highest] = [profile.lowestM, profile.highestM].map((altM) =>
    formatQuantity(altM, altitude),
  );
  return (
    <View onLayout={onLayout} style={{ height }}>
      <View
        accessible
        role="img"
        aria-label={`Altitude profile, from ${lowest} to ${highest}`}
        style={StyleSheet.absoluteFill}
      >
        {flown && grey}
        {/* A window onto the coloured picture, so that dragging a marker redraws no path. */}
        <View style={[styles.window, { left, right }]}>
          <View style={{ width, marginLeft: -left }}>{coloured}</View>
        </View>
      </View>
      {children?.(profile)}
    </View>
  );
};

const styles = StyleSheet.create({
  window: { position: "absolute", top: 0, bottom: 0, overflow: "hidden" },
});
