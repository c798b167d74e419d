import { memo } from "react";
import { useLiveState } from "../../hooks/live/useLiveState";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import type { Recording } from "../../services/recorder/types";
import { SHADOW } from "../../theme/tokens";
import { canRecord, LocationNotice } from "../preflight/LocationNotice";
import { Notice } from "../ui/Notice";
import { ForegroundWarning } from "./ForegroundWarning";

const GPS_WEAK = { kind: "warning", icon: "crosshairs-question", title: "GPS weak" } as const;
const GPS_NOTICES = {
  good: null,
  searching: { kind: "info", icon: "crosshairs", title: "Finding your position" },
  weak: GPS_WEAK,
  noFirstFix: {
    ...GPS_WEAK,
    detail: "Still waiting for a first fix. Give the phone a clear view of the sky.",
  },
  wrongDate: {
    kind: "warning",
    icon: "calendar-alert",
    title: "GPS date is wrong",
    detail: "Recording by the phone’s clock.",
  },
} as const satisfies Record<Recording["gps"], unknown>;

type Props = Pick<Recording, "gps" | "storageFailing">;

const FlightBanners = ({ gps, storageFailing }: Props) => {
  const { connection } = useLiveState();
  const access = useLocationAccess();
  const gpsNotice = GPS_NOTICES[gps];
  return (
    <>
      {storageFailing && (
        <Notice
          kind="danger"
          icon="content-save-alert-outline"
          title="Track not saved – retrying"
          detail="Free some space on the phone."
          style={SHADOW}
        />
      )}
      {canRecord(access) ? (
        gpsNotice && <Notice {...gpsNotice} style={SHADOW} />
      ) : (
        <LocationNotice style={SHADOW} />
      )}
      {connection === "offline" && (
        <Notice
          kind="warning"
          icon="access-point-off"
          title="Offline – live sharing paused"
          style={SHADOW}
        />
      )}
      <ForegroundWarning />
    </>
  );
};

/** What is wrong with the recording or its sharing, worst first. */
export const Banners = memo(FlightBanners);
