import type { StyleProp, ViewStyle } from "react-native";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { LocationAccess } from "../../types/sensors";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";

export const FOREGROUND_WARNING = {
  kind: "warning",
  title: "Keep Crownline in front",
  detail:
    "Location is not set to “always”. Crownline must stay the last screen shown: don’t lock the phone in another app.",
} as const;

const NOTICES = {
  denied: {
    kind: "danger",
    title: "Location is not allowed",
    detail: "Crownline needs it to record your track. Allow location in the phone’s settings.",
  },
  approximate: {
    kind: "danger",
    title: "Precise location is off",
    detail:
      "An approximate position is too rough for a track. Turn on precise location in the phone’s settings.",
  },
  switchedOff: {
    kind: "danger",
    title: "Location is switched off",
    detail: "Switch it on in the phone’s settings to record your track.",
  },
  foreground: FOREGROUND_WARNING,
  notAsked: null,
  always: null,
} as const satisfies Record<LocationAccess, unknown>;

/** True too while the pilot has yet to be asked. */
export const canRecord = (access: LocationAccess | undefined): boolean =>
  access === undefined || NOTICES[access]?.kind !== "danger";

type Props = { style?: StyleProp<ViewStyle> };

/** What the location permission means for a recording, and the way to change it. */
export const LocationNotice = ({ style }: Props) => {
  const access = useLocationAccess();
  const { location } = useRuntime();
  const notice = access && NOTICES[access];
  if (!notice) return null;
  return (
    <Notice {...notice} style={style}>
      <ActionButton
        label="Open settings"
        icon="cog-outline"
        look="raised"
        compact
        onPress={() => location.openSystemSettings()}
      />
    </Notice>
  );
};
