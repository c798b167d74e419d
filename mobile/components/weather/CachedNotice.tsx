import { formatQuantity } from "@crownline/core/display/figures";
import { distanceM } from "@crownline/core/flight/geo";
import type { Position } from "@crownline/core/flight/track";
import type { Forecast } from "@crownline/core/protocol/forecast";
import { FRESH_FOR_MS } from "@crownline/core/weather/grid";
import type { StyleProp, ViewStyle } from "react-native";
import type { ForecastState } from "../../hooks/weather/useForecast";
import { useOnline } from "../../hooks/useOnline";
import { useUnits } from "../../hooks/settings/useUnits";
import { Notice } from "../ui/Notice";
import { describeAge } from "./Provenance";

/** By now a refresh was due, and has failed. */
const OLD_AFTER_MS = 1.1 * FRESH_FOR_MS;

type Props = { state: ForecastState; cell: Position; now: number; style?: StyleProp<ViewStyle> };

/** Shown when the forecast is not a fresh one for this very place. */
export const CachedNotice = ({ state: { forecast, busy }, cell, now, style }: Props) => {
  const online = useOnline();
  const { distance } = useUnits();
  if (!forecast) return null;
  const awayM = distanceM(forecast, cell);
  const old = now - Date.parse(forecast.fetchedAt) > OLD_AFTER_MS;
  if (online && !old && (busy || awayM === 0)) return null;

  const whenOnline = busy ? "Updating" : "Could not update";
  return (
    <Notice
      kind="warning"
      icon="cloud-off-outline"
      title={`${online ? whenOnline : "Offline"} – forecast from ${describeAge(forecast, now)}`}
      detail={awayM > 0 ? `It is for a place ${formatQuantity(awayM, distance)} away.` : undefined}
      style={style}
    />
  );
};

type ArrowsProps = Pick<Props, "now" | "style"> & {
  field: readonly Forecast[];
  spot: Forecast | null;
  failed: boolean;
};

/** Each arrow is cached by itself, so some can be far older than the age given for the spot. */
export const ArrowsNotice = ({ field, spot, failed, now, style }: ArrowsProps) => {
  const [oldest] = [...field].sort((a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));
  const statedAt = spot ? Date.parse(spot.fetchedAt) : now;
  if (oldest && statedAt - Date.parse(oldest.fetchedAt) > OLD_AFTER_MS) {
    const title = `Some arrows are from ${describeAge(oldest, now)}`;
    return <Notice kind="warning" title={title} style={style} />;
  }
  return failed && <Notice kind="warning" title="Could not update the arrows yet" style={style} />;
};
