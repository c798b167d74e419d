import { useWatched } from "../../hooks/useWatched";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Notice } from "../ui/Notice";

export const UnsentLandingNotice = () =>
  useWatched(useRuntime().live.state, (live) => live.owesLastPosition) && (
    <Notice
      kind="warning"
      icon="signal-off"
      title="Your crew does not have your landing position yet"
      detail="Keep Crownline open. It is sent as soon as there is signal."
    />
  );
