import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import { memo, type Ref } from "react";
import { View } from "react-native";
import type { SharedFlight } from "../../services/transfer/sharedFlight";
import { PictureCaption } from "./PictureCaption";
import { PICTURE } from "./pictureLayout";
import { PictureTrack } from "./PictureTrack";

type Props = {
  shared: SharedFlight;
  width: number;
  /** Every map tile has loaded or failed. Never called for a flight without a track. */
  onSettled?: () => void;
  ref?: Ref<View>;
};

const Picture = ({ shared, width, onSettled, ref }: Props) => {
  const scale = width / PICTURE.width;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={{ width, height: PICTURE.height * scale, backgroundColor: LIGHT_PALETTE.card }}
    >
      <PictureTrack shared={shared} scale={scale} onSettled={onSettled} />
      <PictureCaption shared={shared} scale={scale} />
    </View>
  );
};

export const FlightPicture = memo(Picture);
