import { TRACK_OUTLINE_COLOUR } from "@crownline/core/flight/bands";
import type { Profile } from "@crownline/core/flight/profile";
import { G, Path } from "react-native-svg";

type Props = Pick<Profile, "line" | "bands"> & {
  /** On a dark card it must be light, or the darkest bands vanish. */
  outline?: string;
};

/** A line in the band colours over its ink outline, for use inside an Svg. */
export const BandedLine = ({ line, bands, outline = TRACK_OUTLINE_COLOUR }: Props) => (
  <G fill="none" strokeLinecap="round" strokeLinejoin="round">
    <Path d={line} stroke={outline} strokeWidth={5} />
    {bands.map(({ colour, d }) => (
      <Path key={colour} d={d} stroke={colour} strokeWidth={3} />
    ))}
  </G>
);
