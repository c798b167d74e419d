import type { Tile } from "./tileGrid";

export const OPEN_MAP_ATTRIBUTION = "© OpenStreetMap contributors";

const PUBLIC_HOST = /(^|\.)(openstreetmap|osm)\.org\.?$/;

/** OpenStreetMap's own servers forbid offline downloads of any size. */
export const allowsDownloads = (template: string): boolean =>
  !PUBLIC_HOST.test(new URL(template).hostname);

export const tileAddress = (template: string, { z, x, y }: Tile): string =>
  template.replace("{z}", String(z)).replace("{x}", String(x)).replace("{y}", String(y));
