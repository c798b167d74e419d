import type { Feature, Overlay, OverlaySummary } from "@crownline/core/records/overlay";
import { desc, eq, getTableColumns } from "drizzle-orm";
import type { Database } from "./database";
import { overlays } from "./tables/overlays";

export type OverlayChange = Partial<Pick<Overlay, "name" | "colour" | "visible">>;

const { features, ...summary } = getTableColumns(overlays);

export const listOverlays = (database: Database): Promise<OverlaySummary[]> =>
  database.run((orm) => orm.select(summary).from(overlays).orderBy(desc(overlays.createdAt)));

export const loadFeatures = async (database: Database, id: string): Promise<Feature[]> => {
  const [row] = await database.run((orm) =>
    orm.select({ features }).from(overlays).where(eq(overlays.id, id)),
  );
  return row?.features ?? [];
};

export const addOverlay = async (database: Database, overlay: Overlay): Promise<void> => {
  await database.run((orm) => orm.insert(overlays).values(overlay));
};

export const changeOverlay = async (
  database: Database,
  id: string,
  change: OverlayChange,
): Promise<void> => {
  await database.run((orm) => orm.update(overlays).set(change).where(eq(overlays.id, id)));
};

export const deleteOverlay = async (database: Database, id: string): Promise<void> => {
  await database.run((orm) => orm.delete(overlays).where(eq(overlays.id, id)));
};
