import { useChangeGroupCode } from "../../hooks/live/useChangeGroupCode";
import { groupCodeRule } from "../../utils/fieldRules";
import { TextPrompt } from "../form/TextPrompt";

type Props = { code: string; onClose: () => void };

export const GroupCodePrompt = ({ code, onClose }: Props) => {
  const regrouping = useChangeGroupCode();
  return (
    <TextPrompt
      title="Pilots nearby"
      label="Group code"
      hint="Anyone with the same code sees where you fly. Leave it empty to stay out of groups."
      autoCapitalize="characters"
      autoCorrect={false}
      value={code}
      rule={groupCodeRule}
      busy={regrouping.isPending}
      onSave={(typed) => regrouping.mutate(typed, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};
