import { MARK } from "@crownline/core/display/mark";
import Svg, { Path } from "react-native-svg";

type Props = { height: number };

export const Mark = ({ height }: Props) => (
  <Svg
    width={(height * MARK.width) / MARK.height}
    height={height}
    viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    aria-hidden
  >
    {MARK.paths.map((path) => (
      <Path key={path.d} {...path} strokeWidth={MARK.strokeWidth} strokeLinejoin="round" />
    ))}
  </Svg>
);
