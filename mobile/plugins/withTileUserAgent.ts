import { type ConfigPlugin, withMainApplication } from "expo/config-plugins";

const ANCHOR = /super\.onCreate\(\)(\s*System\.setProperty\("http\.agent".*)?/;

/** The map has no setting for it, and OpenStreetMap blocks Android's default User-Agent. */
const withTileUserAgent: ConfigPlugin<{ userAgent: string }> = (config, { userAgent }) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!ANCHOR.test(contents))
      throw new Error("MainApplication has no onCreate to set the User-Agent in.");
    mod.modResults.contents = contents.replace(
      ANCHOR,
      `super.onCreate()\n    System.setProperty("http.agent", "${userAgent}")`,
    );
    return mod;
  });

export default withTileUserAgent;
