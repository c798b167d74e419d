import { useChangeSettings } from "../../hooks/settings/useChangeSettings";
import { useSettings } from "../../hooks/settings/useSettings";
import { Card } from "../ui/Card";
import { SwitchRow } from "../ui/SwitchRow";

export const RecordingSettings = () => {
  const settings = useSettings();
  const change = useChangeSettings().mutate;
  return (
    <Card>
      <SwitchRow
        icon="flag-checkered"
        title="Landing detection"
        detail="Stops the recording if you forget"
        value={settings.autoLanding}
        onChange={(autoLanding) => change({ autoLanding })}
      />
      <SwitchRow
        icon="content-cut"
        title="Auto-trim"
        detail="Leaves out time on the ground"
        value={settings.autoTrim}
        onChange={(autoTrim) => change({ autoTrim })}
      />
    </Card>
  );
};
