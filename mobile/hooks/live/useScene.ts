import type { Position } from "@crownline/core/flight/track";
import { useFocusEffect } from "expo-router";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { Scene } from "../../services/scene/scene";
import { createSceneFeed } from "../../services/scene/sceneFeed";
import { useSettings } from "../settings/useSettings";

/** What the Live Map shows. It stands still while another screen or app is in front. */
export const useScene = (target: Position | null): Scene => {
  const runtime = useRuntime();
  const { bandHeightM } = useSettings();
  const feed = useMemo(() => createSceneFeed(runtime, bandHeightM), [runtime, bandHeightM]);
  useFocusEffect(feed.connect);
  useEffect(() => feed.aimAt(target), [feed, target]);
  return useStore(feed.scene);
};
