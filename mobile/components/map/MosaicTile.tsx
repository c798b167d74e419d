import type { Box } from "@crownline/core/map/mosaic";
import { useCallback } from "react";
import { Image, StyleSheet } from "react-native";
import { useRuntime } from "../../providers/RuntimeProvider";

type Props = { uri: string; box: Box; onEnd: (uri: string, shows: boolean) => void };

export const MosaicTile = ({ uri, box, onEnd }: Props) => {
  const { userAgent } = useRuntime().tilePorts;
  const onLoad = useCallback(() => onEnd(uri, true), [onEnd, uri]);
  const onError = useCallback(() => onEnd(uri, false), [onEnd, uri]);
  return (
    <Image
      source={{ uri, headers: { "User-Agent": userAgent } }}
      // A capture during Android's fade would show a pale map.
      fadeDuration={0}
      resizeMode="stretch"
      onLoad={onLoad}
      onError={onError}
      style={[styles.tile, box]}
    />
  );
};

const styles = StyleSheet.create({
  tile: { position: "absolute" },
});
