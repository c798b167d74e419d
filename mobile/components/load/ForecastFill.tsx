import { formatQuantity } from "@crownline/core/display/figures";
import type { LoadDraft } from "@crownline/core/records/load";
import { MINUTE_MS } from "@crownline/core/time";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { useForecastAir } from "../../hooks/load/useForecastAir";
import { useNow } from "../../hooks/useNow";
import { useUnits } from "../../hooks/settings/useUnits";
import type { Launch } from "../../services/forecast/forecastAir";
import { askToConfirm } from "../../utils/confirm";
import { formatDay, formatTime } from "../../utils/dates";
import { FieldNote } from "../form/FieldNote";
import { ActionButton } from "../ui/ActionButton";
import { describeAge } from "../weather/Provenance";

/** Further from the forecast's ground, an elevation may be the last site's, or in the wrong unit. */
const USUAL_RISE_M = 300;

type Props = { form: UseFormReturn<LoadDraft>; launch: Launch | undefined; onFilled: () => void };

export const ForecastFill = ({
  form: { control, setValue, setError, trigger },
  launch,
  onFilled,
}: Props) => {
  const { altitude } = useUnits();
  const now = useNow(MINUTE_MS);
  const { data: air, variables: fieldM, isPending, mutate } = useForecastAir(launch);
  const [elevationM, tempC, qnhHpa] = useWatch({
    control,
    name: ["elevationM", "ambientTempC", "qnhHpa"],
  });

  const fill = async () => {
    if (elevationM === null) {
      return setError("elevationM", { message: "Enter this first" }, { shouldFocus: true });
    }
    if (!(await trigger("elevationM", { shouldFocus: true }))) return;
    Keyboard.dismiss();
    mutate(elevationM, {
      onSuccess: async (found) => {
        const elevationIsRight =
          Math.abs(elevationM - found.forecastM) <= USUAL_RISE_M ||
          (await askToConfirm({
            title: `Is your field at ${formatQuantity(elevationM, altitude)}?`,
            message: `The forecast has the ground nearby at ${formatQuantity(found.forecastM, altitude)}.`,
            confirmLabel: "Yes, fill in",
          }));
        if (!elevationIsRight) return;
        setValue("pressureKind", "qnh");
        setValue("qnhHpa", found.qnhHpa, { shouldValidate: true });
        setValue("ambientTempC", found.tempC, { shouldValidate: true });
        onFilled();
      },
    });
  };

  const describe = () => {
    if (air?.tempC === tempC && air.qnhHpa === qnhHpa && fieldM === elevationM) {
      const moved = `${formatQuantity(air.forecastM, altitude)} to your field at ${formatQuantity(fieldM, altitude)}`;
      return `For ${formatTime(air.t)}, fetched ${describeAge(air, now)}. Corrected from the forecast's ground at ${moved}.`;
    }
    return launch
      ? `For the place chosen in Weather, ${formatDay(launch.t)} at ${formatTime(launch.t)}`
      : "Temperature and QNH for here and now";
  };

  return (
    <View>
      <ActionButton
        label="Fill in from the forecast"
        icon="weather-partly-cloudy"
        look="tint"
        compact
        busy={isPending}
        onPress={fill}
      />
      <FieldNote hint={describe()} />
    </View>
  );
};
