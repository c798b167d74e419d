import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  casing: "snake_case",
  schema: "mobile/services/storage/tables",
  out: "mobile/services/storage/migrations",
});
