import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";
import { join } from "node:path";

const NO_TILES = { exclude: { $: { domain: "file", path: "tiles" } } };

// Android 12 changed the format, so there is one file for each.
const RULES = {
  backup_rules: { "full-backup-content": NO_TILES },
  data_extraction_rules: { "data-extraction-rules": { "cloud-backup": NO_TILES } },
};

/** Android backs up nothing of an app that holds over 25 MB, so tiles would cost the logbook its copy. */
const withoutTileBackup: ConfigPlugin = (config) => {
  const withRuleFiles = withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      for (const [name, xml] of Object.entries(RULES))
        await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
      return mod;
    },
  ]);
  return withAndroidManifest(withRuleFiles, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });
};

export default withoutTileBackup;
