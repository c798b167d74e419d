import { trimPoints } from "@crownline/core/flight/figures";
import type { TrackPoint } from "@crownline/core/flight/track";
import { flightTitle } from "@crownline/core/logbook/wording";
import { type Flight, outlineTrack } from "@crownline/core/records/flight";
import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER, SHADOW, RADIUS } from "../../theme/tokens";
import { formatDate } from "../../utils/dates";
import { FlightLoadCard } from "../load/FlightLoadCard";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { IconAction } from "../ui/IconAction";
import { Screen } from "../ui/Screen";
import { Words } from "../ui/Words";
import { FlightFacts } from "./FlightFacts";
import { FlightHeadline } from "./FlightHeadline";
import { FlightMap } from "./FlightMap";
import { RemoveFlightAction } from "./RemoveFlightAction";
import { SharedTrackCard } from "./SharedTrackCard";
import { TrackCard } from "./TrackCard";

type Props = { flight: Flight; points: readonly TrackPoint[] };

export const FlightDetail = ({ flight, points }: Props) => {
  const { id, takeoffAt, landingAt, outline } = flight;
  const track = useMemo(
    () => trimPoints(points, takeoffAt, landingAt),
    [points, takeoffAt, landingAt],
  );
  const isTracked = track.length > 1;
  const mapped = useMemo(
    () => (isTracked ? track : outlineTrack(outline)),
    [isTracked, track, outline],
  );
  const open = (screen: string) => () => router.navigate(`/flights/${id}/${screen}`);

  return (
    <Screen
      title="Flight"
      actions={
        <>
          <IconAction
            icon="pencil-outline"
            label="Edit flight"
            tone="onSky"
            onPress={open("edit")}
          />
          <RemoveFlightAction flightId={id} verb="Delete" />
        </>
      }
      footer={
        <ActionButton
          label="Share flight"
          icon="share-variant"
          look="raised"
          onPress={open("share")}
        />
      }
    >
      <Card flush>
        <FlightMap track={mapped} style={styles.map} />
        {isTracked && (
          <View style={styles.explore}>
            <IconAction
              icon="arrow-expand"
              label="Explore track"
              tone="ink"
              ground="card"
              onPress={open("track")}
            />
          </View>
        )}
        <View style={styles.summary}>
          <View>
            <Words kind="title" role="heading">
              {flightTitle(flight)}
            </Words>
            <Words tone="muted">{formatDate(takeoffAt ?? flight.startedAt)}</Words>
          </View>
          <FlightHeadline flight={flight} />
        </View>
      </Card>
      {isTracked && <TrackCard flight={flight} track={track} />}
      {flight.notes ? (
        <Card style={styles.notes}>
          <Words kind="label" tone="muted">
            Notes
          </Words>
          <Words selectable>{flight.notes}</Words>
        </Card>
      ) : null}
      <FlightFacts flight={flight} />
      <FlightLoadCard flightId={id} />
      <SharedTrackCard flightId={id} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { height: 240 },
  explore: { ...SHADOW, position: "absolute", top: 8, right: 8, borderRadius: RADIUS.control },
  summary: { padding: GUTTER, gap: GAP },
  notes: { gap: 4 },
});
