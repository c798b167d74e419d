import { useState } from "react";
import { View } from "react-native";
import { string } from "yup";
import { useChangeSettings } from "../../hooks/settings/useChangeSettings";
import { useChooseOwnServer } from "../../hooks/settings/useChooseOwnServer";
import { useSettings } from "../../hooks/settings/useSettings";
import { useRuntime } from "../../providers/RuntimeProvider";
import { readServerAddress } from "../../services/serverAddress";
import { TextPrompt } from "../form/TextPrompt";
import { ListRow } from "../ui/ListRow";
import { RadioRow } from "../ui/RadioRow";
import { Sheet } from "../ui/Sheet";
import { Words } from "../ui/Words";

const addressRule = string()
  .defined()
  .test(
    "address",
    "Enter an address such as live.example.org",
    (text) => readServerAddress(text) !== null,
  );

export const ServerSetting = () => {
  const { servers } = useRuntime();
  const chosenUrl = useSettings().serverUrl ?? servers[0].url;
  const offered = servers.find(({ url }) => url === chosenUrl);
  const change = useChangeSettings().mutate;
  const choosingOwn = useChooseOwnServer();
  const [step, setStep] = useState<"list" | "address" | null>(null);
  const close = () => setStep(null);

  return (
    <>
      <ListRow
        icon="server-outline"
        title="Server"
        detail={offered?.name ?? chosenUrl}
        onPress={() => setStep("list")}
      />
      {step === "list" && (
        <Sheet title="Server" onClose={close}>
          <Words tone="muted">
            It carries live tracks and forecasts. A group must use the same one. A flight that is
            shared already stays on its server.
          </Words>
          <View role="radiogroup" aria-label="Server">
            {servers.map(({ name, url }, index) => (
              <RadioRow
                key={url}
                title={name}
                detail={url}
                chosen={url === chosenUrl}
                onPress={() =>
                  change({ serverUrl: index === 0 ? null : url }, { onSuccess: close })
                }
              />
            ))}
            <RadioRow
              title="Your club's own"
              detail={offered ? "Type its address" : chosenUrl}
              chosen={!offered}
              onPress={() => setStep("address")}
            />
          </View>
        </Sheet>
      )}
      {step === "address" && (
        <TextPrompt
          title="Your club's server"
          label="Server address"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={offered ? "" : chosenUrl}
          rule={addressRule}
          busy={choosingOwn.isPending}
          onSave={(typed) => choosingOwn.mutate(typed, { onSuccess: (taken) => taken && close() })}
          onClose={close}
        />
      )}
    </>
  );
};
