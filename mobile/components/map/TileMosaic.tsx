import type { Framing, Size } from "@crownline/core/map/mercator";
import { mosaicCells } from "@crownline/core/map/mosaic";
import { tileAddress } from "@crownline/core/map/tileServer";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useOnline } from "../../hooks/useOnline";
import { useStoredCells } from "../../hooks/tiles/useStoredCells";
import { useRuntime } from "../../providers/RuntimeProvider";
import { MosaicTile } from "./MosaicTile";

type Props = {
  framing: Framing;
  size: Size;
  /** 1 takes tiles from one zoom deeper, for twice the sharpness. */
  zoomOffset?: number;
  /** Once every cell has a tile or has failed, with the share of cells that show a map, 0 to 1. */
  onSettled?: (shown: number) => void;
};

/** The open map as plain images, which unlike a native map can be captured and put in lists. */
export const TileMosaic = ({ framing, size, zoomOffset, onSettled }: Props) => {
  const tileUrl = useStore(useRuntime().tiles.config)?.tileUrl;
  const online = useOnline();
  const grid = mosaicCells(framing, size, zoomOffset);
  const stored = useStoredCells(grid);
  const [loaded, setLoaded] = useState<Record<string, boolean>>({});
  const onEnd = useCallback(
    (uri: string, shows: boolean) => setLoaded((others) => ({ ...others, [uri]: shows })),
    [],
  );

  const cells = grid.map(({ tile, box }, index) => {
    const download = stored?.[index];
    const pictures = download ? [{ uri: download.uri, box: download.box }] : [];
    if (stored && online && tileUrl && (!download || download.isEnlarged)) {
      pictures.push({ uri: tileAddress(tileUrl, tile), box: { ...box, left: 0, top: 0 } });
    }
    return { box, pictures };
  });

  const showing = cells.filter(({ pictures }) => pictures.some(({ uri }) => loaded[uri]));
  const isSettled =
    stored &&
    cells.every(
      (cell) => showing.includes(cell) || cell.pictures.every(({ uri }) => uri in loaded),
    );
  const shown = isSettled ? showing.length / Math.max(1, cells.length) : null;
  const settle = useEffectEvent((share: number) => onSettled?.(share));
  useEffect(() => {
    if (shown !== null) settle(shown);
  }, [shown]);

  return (
    <View aria-hidden style={[styles.frame, size]}>
      {cells.map(({ box, pictures }, index) => (
        <View key={index} style={[styles.cell, box]}>
          {pictures.map((picture) => (
            <MosaicTile key={picture.uri} {...picture} onEnd={onEnd} />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", pointerEvents: "none" },
  cell: { position: "absolute", overflow: "hidden" },
});
