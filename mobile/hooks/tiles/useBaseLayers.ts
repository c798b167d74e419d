import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";
import { type BaseLayers, baseLayers } from "../../services/tiles/baseLayers";
import { useOnline } from "../useOnline";
import { useSettings } from "../settings/useSettings";

export const useBaseLayers = (): BaseLayers => {
  const { tiles, tilePorts } = useRuntime();
  const { directory } = tilePorts.store;
  const { mapType } = useSettings();
  const online = useOnline();
  const [hadSignal, setHadSignal] = useState(online);
  if (online && !hadSignal) setHadSignal(true);
  const config = useStore(tiles.config);
  const areas = useStore(tiles.areas);
  return useMemo(
    () => baseLayers({ mapType, online, hadSignal, config, directory, areas }),
    [mapType, online, hadSignal, config, directory, areas],
  );
};
