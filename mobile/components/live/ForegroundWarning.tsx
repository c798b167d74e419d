import { useState } from "react";
import { useLocationAccess } from "../../hooks/location/useLocationAccess";
import { SHADOW } from "../../theme/tokens";
import { FOREGROUND_WARNING } from "../preflight/LocationNotice";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";

/** A pilot who has just refused "always" did not see this on the Pre-flight sheet. */
export const ForegroundWarning = () => {
  const access = useLocationAccess();
  const [understood, setUnderstood] = useState(false);
  if (access !== "foreground" || understood) return null;
  return (
    <Notice {...FOREGROUND_WARNING} style={SHADOW}>
      <ActionButton label="Understood" look="raised" onPress={() => setUnderstood(true)} />
    </Notice>
  );
};
