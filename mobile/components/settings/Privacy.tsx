import { formatCount } from "@crownline/core/display/figures";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Card } from "../ui/Card";
import { Words } from "../ui/Words";
import { Topic } from "./Topic";

export const Privacy = () => {
  const retentionDays = useStore(useRuntime().tiles.config, (config) => config?.retentionDays);
  const kept = retentionDays
    ? formatCount(retentionDays, "day")
    : "30 days, unless its operator chose otherwise";
  return (
    <Card>
      <Words>
        There are no accounts. Your logbook stays on this phone, in the backups that the phone
        makes, and in the files that you share.
      </Words>
      <Topic
        icon="access-point"
        title="Your live track, if you share it"
        text={`With crew sharing on or a group code set, your name, position and altitude go to the server. It keeps them for ${kept}. You can remove a track sooner, and deleting the flight does so too.`}
      />
      <Topic
        icon="account-multiple-outline"
        title="Who sees it"
        text="Anyone with the crew link sees the whole track. Anyone with the group code sees you as you fly, and the 10 minutes before."
      />
      <Topic
        icon="map-outline"
        title="The places that you look at"
        text="The map's provider learns which areas you view or download. A forecast request names the place to about 5 km."
      />
      <Topic
        icon="bug-outline"
        title="Crash reports"
        text="Firebase Crashlytics gets the kind of fault, the phone's model and a random number for this installation, and keeps them for 90 days. They hold no position, name, note or code."
      />
    </Card>
  );
};
