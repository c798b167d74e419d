import { type Cell, enlargedFrom } from "@crownline/core/map/mosaic";
import { AREA_ZOOM } from "@crownline/core/records/offlineArea";
import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "../../providers/RuntimeProvider";
import type { TileStore } from "../../services/tiles/ports";

const sharpestStored = async (store: TileStore, cell: Cell) => {
  for (let z = Math.min(cell.tile.z, AREA_ZOOM.max); z >= AREA_ZOOM.min; z--) {
    const { tile, box } = enlargedFrom(cell, z);
    const uri = await store.uriOf(tile).catch(() => null);
    if (uri) return { uri, box, isEnlarged: z < cell.tile.z };
  }
  return null;
};

/** For each cell, the sharpest downloaded picture of it, or null. */
export const useStoredCells = (cells: readonly Cell[]) => {
  const { store } = useRuntime().tilePorts;
  return useQuery({
    queryKey: ["offlineAreas", "cells", cells],
    queryFn: () => Promise.all(cells.map((cell) => sharpestStored(store, cell))),
    gcTime: 0,
  }).data;
};
