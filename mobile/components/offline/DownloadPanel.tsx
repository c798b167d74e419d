import type { Bounds } from "@crownline/core/flight/geo";
import { estimateBytes, sizeProblem } from "@crownline/core/map/areaSize";
import { countTiles, type Coverage } from "@crownline/core/map/tileGrid";
import { AREA_ZOOM } from "@crownline/core/records/offlineArea";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAreaCommand } from "../../hooks/tiles/useAreaCommand";
import { useSpareBytes } from "../../hooks/tiles/useSpareBytes";
import { useRuntime } from "../../providers/RuntimeProvider";
import { usePalette } from "../../theme/palette";
import { COLUMN, GAP, GUTTER } from "../../theme/tokens";
import { TextPrompt } from "../form/TextPrompt";
import { nameRule } from "../overlays/nameRule";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";
import { Stepper } from "../ui/Stepper";
import { AreaFigures } from "./AreaFigures";

/** What can be made out at zoom 8, 9 and so on. */
const DETAIL = ["the region", "cities", "towns", "roads", "villages", "lanes", "farms", "fields"];

const describeZoom = (zoom: number) => `Shows ${DETAIL[zoom - AREA_ZOOM.min]}`;

const freeName = (taken: readonly { name: string }[], number = taken.length + 1): string =>
  taken.some(({ name }) => name === `Area ${number}`)
    ? freeName(taken, number + 1)
    : `Area ${number}`;

type Props = { bounds: Bounds | null };

/** It keeps one height whatever it says, or the area on the map above it would shift. */
export const DownloadPanel = ({ bounds }: Props) => {
  const { tiles } = useRuntime();
  const { card } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const others = useStore(tiles.areas);
  const spareBytes = useSpareBytes() ?? Infinity;
  const adding = useAreaCommand();
  const [minZoom, setMinZoom] = useState<number>(AREA_ZOOM.min);
  const [maxZoom, setMaxZoom] = useState<number>(AREA_ZOOM.max);
  // Fixed before the keyboard opens, since that shrinks the map.
  const [chosen, setChosen] = useState<Coverage | null>(null);

  const coverage: Coverage = chosen ?? { bounds: bounds ?? [0, 0, 0, 0], minZoom, maxZoom };
  const tileCount = bounds ? countTiles(coverage) : 0;
  const problem = sizeProblem(tileCount, spareBytes);

  return (
    <>
      <View style={{ backgroundColor: card, paddingBottom: bottom + GAP }}>
        <View style={styles.panel}>
          <AreaFigures
            bounds={coverage.bounds}
            tileCount={tileCount}
            bytes={estimateBytes(tileCount)}
            sizeLabel="Est. size"
            isRefused={problem !== null}
          />
          <Stepper
            label="Widest zoom"
            detail={describeZoom(minZoom)}
            value={minZoom}
            min={AREA_ZOOM.min}
            max={maxZoom}
            onChange={setMinZoom}
          />
          <Stepper
            label="Closest zoom"
            detail={describeZoom(maxZoom)}
            value={maxZoom}
            min={minZoom}
            max={AREA_ZOOM.max}
            onChange={setMaxZoom}
          />
          <View style={styles.action}>
            <ActionButton
              label="Download"
              icon="download"
              disabled={!bounds || problem !== null}
              onPress={() => setChosen(coverage)}
            />
            {problem && <Notice kind="danger" title={problem} style={styles.problem} />}
          </View>
        </View>
      </View>
      {chosen && (
        <TextPrompt
          title="Name this area"
          label="Name"
          confirmLabel="Start download"
          value={freeName(others)}
          rule={nameRule}
          busy={adding.isPending}
          onSave={(name) =>
            adding.mutate((areas) => areas.add({ ...chosen, name }), {
              onSuccess: () => {
                setChosen(null);
                router.dismissTo("/offline-maps");
              },
            })
          }
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { paddingTop: 6 },
  problem: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: "100%",
    justifyContent: "center",
    pointerEvents: "none",
  },
  panel: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: 10, gap: 8 },
});
