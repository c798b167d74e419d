import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { desc, eq } from "drizzle-orm";
import type { Database } from "./database";
import { offlineAreas } from "./tables/offlineAreas";

export const listOfflineAreas = (database: Database): Promise<OfflineArea[]> =>
  database.run((orm) => orm.select().from(offlineAreas).orderBy(desc(offlineAreas.createdAt)));

export const addOfflineArea = async (database: Database, area: OfflineArea): Promise<void> => {
  await database.run((orm) => orm.insert(offlineAreas).values(area));
};

export const changeOfflineArea = async (
  database: Database,
  id: string,
  change: Partial<OfflineArea>,
): Promise<void> => {
  await database.run((orm) => orm.update(offlineAreas).set(change).where(eq(offlineAreas.id, id)));
};

export const deleteOfflineArea = async (database: Database, id: string): Promise<void> => {
  await database.run((orm) => orm.delete(offlineAreas).where(eq(offlineAreas.id, id)));
};
