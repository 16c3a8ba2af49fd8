const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidFile = require('./with-android-file');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 8 added channels. Without one, an alarm plays on the stream that silent mode mutes. */
const MIN_SDK_VERSION = 26;

// The sounds and the icon are looked up by name, which the resource shrinker cannot see.
const KEEP_RULES = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@raw/*,@drawable/notification_icon" />
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withHealthService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'health',
        },
      },
    ];
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withMinSdkVersion(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'android.minSdkVersion',
      String(MIN_SDK_VERSION),
    );
    return modConfig;
  });
}

/**
 * Adds what alarms and locked-screen detection need from the Android project.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidAlarms(config) {
  return withPlugins(config, [
    withHealthService,
    withMinSdkVersion,
    // Not keep.xml: React Native generates a file of that name, and only one would apply.
    [withAndroidFile, { relativePath: 'main/res/raw/alarm_keep.xml', contents: KEEP_RULES }],
  ]);
};
