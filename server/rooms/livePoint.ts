import type { LivePoint } from "@crownline/core/protocol/fields";
import { toIso } from "@crownline/core/time";
import type { StoredPoint } from "./store";

export const toLivePoint = ({ t, lat, lon, altM, vSpeedMs }: StoredPoint): LivePoint => ({
  t: toIso(t),
  lat,
  lon,
  altM,
  vSpeedMs: vSpeedMs ?? undefined,
});
