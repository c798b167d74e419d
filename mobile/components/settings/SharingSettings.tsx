import { MAX_NAME_LENGTH } from "@crownline/core/protocol/limits";
import { useState } from "react";
import { useChangeSettings } from "../../hooks/settings/useChangeSettings";
import { useSettings } from "../../hooks/settings/useSettings";
import { textUpTo } from "../../utils/fieldRules";
import { TextPrompt } from "../form/TextPrompt";
import { GroupCodePrompt } from "../live/GroupCodePrompt";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { ServerSetting } from "./ServerSetting";

export const SharingSettings = () => {
  const { displayName, groupCode } = useSettings();
  const renaming = useChangeSettings();
  const [editing, setEditing] = useState<"name" | "group" | null>(null);
  const close = () => setEditing(null);
  return (
    <Card>
      <ListRow
        icon="account-outline"
        title="Display name"
        detail={displayName || "Your balloon's name"}
        onPress={() => setEditing("name")}
      />
      <ListRow
        icon="account-multiple-outline"
        title="Group code"
        detail={groupCode || "None"}
        onPress={() => setEditing("group")}
      />
      <ServerSetting />
      {editing === "name" && (
        <TextPrompt
          title="Your name on the map"
          label="Display name"
          hint="Your crew and your group see it."
          autoCapitalize="words"
          value={displayName}
          rule={textUpTo(MAX_NAME_LENGTH)}
          busy={renaming.isPending}
          onSave={(name) => renaming.mutate({ displayName: name }, { onSuccess: close })}
          onClose={close}
        />
      )}
      {editing === "group" && <GroupCodePrompt code={groupCode} onClose={close} />}
    </Card>
  );
};
