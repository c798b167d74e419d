import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { GAP, GUTTER, RADIUS, SHADOW } from "../../theme/tokens";
import { TrackThumbnail } from "../flight/TrackThumbnail";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

type Props = {
  flightId: string;
  title: string;
  detail: string;
  excerpt?: string | null;
  children: ReactNode;
};

/** A flight in a list. `children` go at its end. */
export const FlightCard = ({ flightId, title, detail, excerpt, children }: Props) => {
  const { card } = usePalette();
  return (
    <Touchable
      onPress={() => router.navigate(`/flights/${flightId}`)}
      style={[styles.card, { backgroundColor: card }]}
    >
      <TrackThumbnail flightId={flightId} />
      <View style={styles.text}>
        <Words kind="heading" numberOfLines={1}>
          {title}
        </Words>
        <Words kind="small" tone="muted" numberOfLines={1}>
          {detail}
        </Words>
        {excerpt ? (
          <Words kind="small" tone="primary" numberOfLines={1}>
            {excerpt}
          </Words>
        ) : null}
      </View>
      <View style={styles.end}>{children}</View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    flexDirection: "row",
    alignItems: "center",
    padding: 10,
    paddingRight: GUTTER - 2,
    marginBottom: 8,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 1, marginLeft: GAP, marginRight: 6 },
  end: { alignItems: "flex-end" },
});
