import { SECOND_MS } from "@crownline/core/time";
import { useKeepRecording } from "../../hooks/recording/useKeepRecording";
import { useNow } from "../../hooks/useNow";
import { SHADOW } from "../../theme/tokens";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";

type Props = { stopsAt: number };

export const LandingBanner = ({ stopsAt }: Props) => {
  const keeping = useKeepRecording();
  const seconds = Math.max(0, Math.round((stopsAt - useNow()) / SECOND_MS));
  return (
    <Notice
      kind="good"
      icon="flag-checkered"
      title={`Landing detected – stopping in ${seconds} s`}
      style={SHADOW}
    >
      <ActionButton label="Keep recording" busy={keeping.isPending} onPress={keeping.mutate} />
    </Notice>
  );
};
