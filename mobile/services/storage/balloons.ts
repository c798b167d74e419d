import type { Balloon } from "@crownline/core/records/balloon";
import { asc, eq } from "drizzle-orm";
import type { Database } from "./database";
import { balloons } from "./tables/balloons";
import { flights } from "./tables/flights";

export const listBalloons = (database: Database): Promise<Balloon[]> =>
  database.run((orm) => orm.select().from(balloons).orderBy(asc(balloons.createdAt)));

/** A corrected name or registration also reaches the flights made in that balloon. */
export const saveBalloon = (database: Database, balloon: Balloon): Promise<void> =>
  database.transaction(async (orm) => {
    const before = await orm.select().from(balloons).where(eq(balloons.id, balloon.id)).get();
    await orm
      .insert(balloons)
      .values(balloon)
      .onConflictDoUpdate({ target: balloons.id, set: balloon });
    if (!before || (before.name === balloon.name && before.registration === balloon.registration))
      return;
    await orm
      .update(flights)
      .set({ balloonName: balloon.name, balloonRegistration: balloon.registration })
      .where(eq(flights.balloonId, balloon.id));
  });

export const deleteBalloon = async (database: Database, id: string): Promise<void> => {
  await database.run((orm) => orm.delete(balloons).where(eq(balloons.id, id)));
};
