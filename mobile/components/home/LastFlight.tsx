import { flightTitle } from "@crownline/core/logbook/wording";
import { type Flight, outlineTrack } from "@crownline/core/records/flight";
import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useLatestFlight } from "../../hooks/flights/useLatestFlight";
import { GAP, GUTTER } from "../../theme/tokens";
import { formatDay } from "../../utils/dates";
import { FlightHeadline } from "../flight/FlightHeadline";
import { FlightMap } from "../flight/FlightMap";
import { Card } from "../ui/Card";
import { Loaded } from "../ui/Loaded";
import { SectionTitle } from "../ui/SectionTitle";
import { StateCard } from "../ui/StateCard";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

type Props = { flight: Flight };

const Summary = ({ flight }: Props) => {
  const track = useMemo(() => outlineTrack(flight.outline), [flight.outline]);
  return (
    <Touchable onPress={() => router.navigate(`/flights/${flight.id}`)}>
      <Card flush>
        <FlightMap track={track} style={styles.map} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Words kind="heading" numberOfLines={1} style={styles.site}>
              {flightTitle(flight)}
            </Words>
            <Words tone="muted">{formatDay(flight.takeoffAt ?? flight.startedAt)}</Words>
          </View>
          <FlightHeadline flight={flight} />
        </View>
      </Card>
    </Touchable>
  );
};

export const LastFlight = () => (
  <>
    <SectionTitle>Last flight</SectionTitle>
    <Loaded query={useLatestFlight("saved")} what="your last flight">
      {(flight) =>
        flight ? (
          <Summary flight={flight} />
        ) : (
          <StateCard
            icon="map-marker-path"
            title="No flights yet"
            hint="Start recording before you inflate, or bring your earlier tracks into the Logbook."
          />
        )
      }
    </Loaded>
  </>
);

const styles = StyleSheet.create({
  map: { height: 190 },
  text: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: 6 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: GAP },
  site: { flex: 1 },
});
