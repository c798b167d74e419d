import { formatNumber } from "@crownline/core/display/figures";
import { setStringAsync } from "expo-clipboard";
import { Linking, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useLiveState } from "../../hooks/live/useLiveState";
import { useShareWithCrew } from "../../hooks/live/useShareWithCrew";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { LiveState } from "../../services/live/types";
import { RADIUS, TARGET } from "../../theme/tokens";
import { showDone, showProblem } from "../../utils/toasts";
import { ActionButton } from "../ui/ActionButton";
import { Columns } from "../ui/Columns";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { RemoveTrackAction } from "./RemoveTrackAction";

const QR_SIZE = 196;

const describeSharing = ({ withCrew, connection, watchers }: LiveState): string => {
  if (!withCrew) return "Turn on to get a link that your crew opens in any browser.";
  if (connection === "offline") return "Offline. The link comes alive with the signal.";
  if (connection !== "online") return "Connecting";
  return watchers === 0 ? "Nobody is watching yet" : `${formatNumber(watchers)} watching`;
};

type Props = { flightId: string; onClose: () => void };

export const CrewLinkSheet = ({ flightId, onClose }: Props) => {
  const { shareSheet } = useRuntime();
  const state = useLiveState();
  const sharing = useShareWithCrew();
  const { withCrew, crewUrl } = state;
  const explainFailure = () =>
    showProblem("The link could not be passed on. Let your crew scan the code.");
  return (
    <Sheet title="Crew link" onClose={onClose}>
      <SwitchRow
        icon="access-point"
        title="Share live to crew"
        detail={describeSharing(state)}
        value={withCrew}
        onChange={sharing.mutate}
      />
      {crewUrl && (
        <>
          <View accessible role="img" aria-label="QR code of the crew link" style={styles.code}>
            <QRCode value={crewUrl} size={QR_SIZE} quietZone={QR_SIZE / 10} />
          </View>
          <Touchable
            role="link"
            onPress={() => void Linking.openURL(crewUrl).catch(explainFailure)}
            style={styles.link}
          >
            <Words kind="small" tone="primary" centred style={styles.address}>
              {crewUrl}
            </Words>
          </Touchable>
          <Columns>
            <ActionButton
              label="Share link"
              icon="share-variant"
              onPress={() =>
                shareSheet
                  .shareText(`Follow my balloon flight live: ${crewUrl}`)
                  .catch(explainFailure)
              }
            />
            <ActionButton
              label="Copy"
              icon="content-copy"
              look="tint"
              onPress={() =>
                setStringAsync(crewUrl).then(() => showDone("Link copied"), explainFailure)
              }
            />
          </Columns>
        </>
      )}
      <RemoveTrackAction flightId={flightId} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  code: { alignSelf: "center", borderRadius: RADIUS.control, overflow: "hidden" },
  link: { justifyContent: "center", minHeight: TARGET.flight, marginVertical: -8 },
  address: { textDecorationLine: "underline" },
});
