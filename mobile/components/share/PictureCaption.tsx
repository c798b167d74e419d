import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { altitudeProfile } from "@crownline/core/flight/profile";
import { flightTitle } from "@crownline/core/logbook/wording";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { flownAt, type SharedFlight } from "../../services/transfer/sharedFlight";
import { formatDate } from "../../utils/dates";
import { BandedLine } from "../flight/BandedLine";
import { Mark } from "../ui/Mark";
import { PictureFigures } from "./PictureFigures";
import { PICTURE } from "./pictureLayout";
import { PictureLegend } from "./PictureLegend";
import { PictureWords } from "./PictureWords";

const PROFILE = { width: PICTURE.width - 2 * PICTURE.gutter, height: 42 };

const shorten = (text: string, most: number): string => {
  const letters = [...text];
  return letters.length > most
    ? `${letters
        .slice(0, most - 1)
        .join("")
        .trim()}…`
    : text;
};

type Props = { shared: SharedFlight; scale: number };

export const PictureCaption = ({ shared, scale }: Props) => {
  const { flight, track, bandHeightM } = shared;
  const profile = useMemo(() => altitudeProfile(track, PROFILE, bandHeightM), [track, bandHeightM]);
  const title = shorten(flightTitle(flight), 52);
  const titleSize = Math.min(21, Math.max(15, 420 / title.length)) * scale;
  return (
    <View style={{ paddingHorizontal: PICTURE.gutter * scale }}>
      <View style={[styles.row, { height: 46 * scale, gap: 10 * scale }]}>
        <PictureWords
          size={titleSize}
          font="bold"
          tone="ink"
          numberOfLines={2}
          style={[styles.fill, { lineHeight: 1.15 * titleSize, paddingVertical: 2 * scale }]}
        >
          {title}
        </PictureWords>
        <View style={styles.end}>
          <PictureWords size={12.5 * scale} tone="ink">
            {formatDate(flownAt(flight))}
          </PictureWords>
          {flight.balloonName ? (
            <PictureWords size={11 * scale}>{shorten(flight.balloonName, 20)}</PictureWords>
          ) : null}
        </View>
      </View>
      {profile && (
        <Svg
          width={PROFILE.width * scale}
          height={PROFILE.height * scale}
          viewBox={`0 0 ${PROFILE.width} ${PROFILE.height}`}
        >
          <Path d={profile.area} fill={LIGHT_PALETTE.tint} />
          <BandedLine line={profile.line} bands={profile.bands} />
        </Svg>
      )}
      <PictureFigures shared={shared} scale={scale} />
      <View style={[styles.row, { height: 32 * scale, paddingBottom: 6 * scale, gap: 4 * scale }]}>
        {profile && <PictureLegend shared={shared} profile={profile} scale={scale} />}
        <View style={styles.fill} />
        <Mark height={20 * scale} />
        <PictureWords size={14 * scale} font="bold" tone="primary">
          Crownline
        </PictureWords>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  end: { alignItems: "flex-end" },
});
