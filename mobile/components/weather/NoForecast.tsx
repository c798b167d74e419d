import { ActivityIndicator } from "react-native-paper";
import type { ForecastState } from "../../hooks/weather/useForecast";
import { useOnline } from "../../hooks/useOnline";
import { isQuotaRefusal } from "../../services/forecast/forecastSource";
import { Icon } from "../ui/Icon";
import { IconAction } from "../ui/IconAction";
import { StatusRow } from "./StatusRow";

type Props = { state: ForecastState };

/** Why there is no forecast yet, and what to do about it. */
export const NoForecast = ({ state: { busy, error, retry } }: Props) => {
  const online = useOnline();
  if (busy) {
    return (
      <StatusRow
        symbol={<ActivityIndicator aria-hidden />}
        headline="Getting the forecast"
        detail="It will be kept for use offline."
      />
    );
  }
  const failure = isQuotaRefusal(error)
    ? "Too many new places. Try later."
    : "Could not fetch one. Try again.";
  return (
    <StatusRow
      symbol={<Icon name="cloud-off-outline" />}
      headline="No forecast cached"
      detail={online ? failure : "Offline. It loads once you have signal."}
      action={
        online && <IconAction icon="refresh" label="Try again" ground="tint" onPress={retry} />
      }
    />
  );
};
