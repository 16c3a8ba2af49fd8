const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./with-android-file');

// Gradle merges this manifest into release builds only, so debug builds still reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer.
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutAndroidBackup(config) {
  const configWithRules = withAndroidFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/**
 * expo-notifications links Firebase Messaging although only local notifications are used.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * Removes the network access, backup and push support that the template and libraries add.
 * List it before expo-notifications: mods run in reverse order, and that one adds the entitlement.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLocalDataOnly(config) {
  return withPlugins(config, [
    [withAndroidFile, { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST }],
    withoutAndroidBackup,
    withoutFirebaseAutoInit,
    withoutPushEntitlement,
  ]);
};
