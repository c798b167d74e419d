import { MAX_NAME_LENGTH } from "@crownline/core/protocol/limits";
import { useState } from "react";
import { useChangeGroupCode } from "../../hooks/useChangeGroupCode";
import { useChangeSettings } from "../../hooks/useChangeSettings";
import { useSettings } from "../../hooks/useSettings";
import { groupCodeRule, textUpTo } from "../../utils/fieldRules";
import { TextPrompt } from "../form/TextPrompt";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { ServerSetting } from "./ServerSetting";

export const SharingSettings = () => {
  const { displayName, groupCode } = useSettings();
  const renaming = useChangeSettings();
  const regrouping = useChangeGroupCode();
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
      {editing === "group" && (
        <TextPrompt
          title="Pilots nearby"
          label="Group code"
          hint="Anyone with the same code sees where you fly. Leave it empty to stay out of groups."
          autoCapitalize="characters"
          autoCorrect={false}
          value={groupCode}
          rule={groupCodeRule}
          busy={regrouping.isPending}
          onSave={(code) => regrouping.mutate(code, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Card>
  );
};
