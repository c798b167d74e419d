import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from "expo/config-plugins";

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Notifications are local only, so the phone does not register with Apple's or Google's push service. */
const withoutPush: ConfigPlugin = (config) => {
  const withoutApple = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withAndroidManifest(withoutApple, (mod) => {
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(mod.modResults),
      "firebase_messaging_auto_init_enabled",
      "false",
    );
    return mod;
  });
};

export default withoutPush;
