// Run by tsx, since a Vite config file cannot import another workspace's TypeScript on Node 20.
import { join } from "node:path";
import type { InlineConfig } from "vite";
import { look } from "./look";

const config: InlineConfig = {
  root: join(__dirname, ".."),
  plugins: [look()],
  build: {
    // Crews use whatever phone they have.
    target: ["chrome96", "firefox96", "safari15.4"],
    assetsInlineLimit: 0,
    modulePreload: false,
  },
};

void import("vite").then(({ build }) => build(config));
