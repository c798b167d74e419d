import { LIGHT_PALETTE } from "@crownline/core/display/palette";
import type { Pixel, Size } from "@crownline/core/map/mercator";
import { Circle, G, Path, Rect } from "react-native-svg";

const SPOKES_DEG = [0, 30, 60, 90, 120, 150];

type Props = { size: Size; centre: Pixel; spacing: number };

/** A plotting chart round the launch site, which takes the place of a map that is not to be had. */
export const RangeRings = ({ size, centre, spacing }: Props) => {
  const { tint, primary, card } = LIGHT_PALETTE;
  const reach = Math.hypot(size.width, size.height);
  const radii = Array.from(
    { length: Math.ceil(reach / spacing) },
    (_, ring) => (ring + 1) * spacing,
  );
  return (
    <G>
      <Rect {...size} fill={tint} />
      <Rect {...size} fill={primary} opacity={0.34} />
      <G transform={`translate(${centre.x} ${centre.y})`} stroke={primary} strokeWidth={0.5}>
        {radii.reverse().map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill={card}
            fillOpacity={2.2 / radii.length}
            strokeOpacity={0.3}
          />
        ))}
        {SPOKES_DEG.map((degrees) => (
          <Path
            key={degrees}
            d={`M${-reach} 0H${reach}`}
            transform={`rotate(${degrees})`}
            strokeOpacity={degrees % 90 ? 0.12 : 0.3}
          />
        ))}
      </G>
    </G>
  );
};
