// A phone has no folder of SQL files to read, so the migrations ship as one JSON module.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";

const migrationsFolder = "mobile/services/storage/migrations";
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
