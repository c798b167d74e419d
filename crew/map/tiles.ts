import { retryWaitMs } from "@crownline/core/protocol/reconnecting";
import type { ConfigReply } from "@crownline/core/protocol/replies";
import { SECOND_MS } from "@crownline/core/time";
import * as L from "leaflet";
import { write } from "../dom";

const RETRY_TILE_MS = 10 * SECOND_MS;

/** A chase car drives in and out of signal, so whatever fails is asked for again. */
export const addTiles = async (map: L.Map, failures = 0): Promise<void> => {
  try {
    const response = await fetch("/config");
    if (!response.ok) throw new Error(response.statusText);
    const { tileUrl, attribution } = (await response.json()) as ConfigReply;
    const tries = new WeakMap<HTMLImageElement, number>();
    write("attribution", attribution);
    L.tileLayer(tileUrl)
      .on("tileerror", ({ tile }) => {
        const count = (tries.get(tile) ?? 0) + 1;
        tries.set(tile, count);
        setTimeout(
          () => tile.isConnected && tile.setAttribute("src", tile.src),
          count * RETRY_TILE_MS,
        );
      })
      .addTo(map);
  } catch {
    setTimeout(() => void addTiles(map, failures + 1), retryWaitMs(failures));
  }
};
