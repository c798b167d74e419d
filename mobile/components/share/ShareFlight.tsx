import { trimPoints } from "@crownline/core/flight/figures";
import type { TrackSample } from "@crownline/core/flight/track";
import type { Flight } from "@crownline/core/records/flight";
import { SECOND_MS } from "@crownline/core/time";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/settings/useSettings";
import { useShareFile } from "../../hooks/transfer/useShareFile";
import { PICTURE_PIXELS, useSharePicture } from "../../hooks/transfer/useSharePicture";
import { useSize } from "../../hooks/useSize";
import { useUnits } from "../../hooks/settings/useUnits";
import { flightSummary, gpxFile, kmlFile } from "../../services/transfer/sharedFlight";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Screen } from "../ui/Screen";
import { Words } from "../ui/Words";
import { FlightPicture } from "./FlightPicture";

// On a weak signal, the pilot can then share the picture without its map.
const WAIT_FOR_TILES_MS = 2 * SECOND_MS;

type Props = { flight: Flight; points: readonly TrackSample[] };

export const ShareFlight = ({ flight, points }: Props) => {
  const units = useUnits();
  const { bandHeightM } = useSettings();
  const shared = useMemo(
    () => ({
      flight,
      track: trimPoints(points, flight.takeoffAt, flight.landingAt),
      units,
      bandHeightM,
    }),
    [flight, points, units, bandHeightM],
  );
  const hasTrack = shared.track.length > 0;

  const [preview, onLayout] = useSize();
  const fullSize = useRef<View>(null);
  const sharingPicture = useSharePicture(fullSize);
  const sharingFile = useShareFile();

  const [awaitsTiles, setAwaitsTiles] = useState(hasTrack);
  const stopWaiting = useCallback(() => setAwaitsTiles(false), []);
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), WAIT_FOR_TILES_MS);
    return () => clearTimeout(timer);
  }, []);

  const fileButton = (label: string, fileOf: typeof kmlFile) => (
    <ActionButton
      label={label}
      look="outline"
      disabled={sharingFile.isPending}
      onPress={() => sharingFile.mutate(fileOf(shared))}
    />
  );
  return (
    <>
      {/* The copy that is shared lies behind the screen, at its full number of pixels. */}
      <View aria-hidden style={styles.behind}>
        <FlightPicture
          ref={fullSize}
          shared={shared}
          width={PICTURE_PIXELS.width / PixelRatio.get()}
          onSettled={stopWaiting}
        />
      </View>
      <Screen title="Share flight">
        <Card
          flush
          accessible
          role="img"
          aria-label="Picture of the flight"
          onLayout={onLayout}
          style={styles.preview}
        >
          {preview && <FlightPicture shared={shared} width={preview.width} />}
        </Card>
        <ActionButton
          label={awaitsTiles && isLate ? "Share without the map" : "Share picture and summary"}
          icon="share-variant"
          look="raised"
          busy={(awaitsTiles && !isLate) || sharingPicture.isPending}
          onPress={() => sharingPicture.mutate(shared)}
        />
        {hasTrack && (
          <Columns>
            {fileButton("KML file", kmlFile)}
            {fileButton("GPX file", gpxFile)}
          </Columns>
        )}
        <Words kind="small" tone="onSky" centred selectable>
          {flightSummary(shared)}
        </Words>
      </Screen>
    </>
  );
};

const styles = StyleSheet.create({
  behind: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  preview: { aspectRatio: PICTURE_PIXELS.width / PICTURE_PIXELS.height },
});
