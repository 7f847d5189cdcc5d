const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Stops Firebase from registering the phone with Google at launch, before Watch needs a token. */
module.exports = function withManualPushToken(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return manifestConfig;
  });
};
