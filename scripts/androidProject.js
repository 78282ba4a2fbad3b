/** The parts of android/ that app.json has no setting for. `npm run native-projects` applies this as a config plugin. */
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

/** AsyncStorage holds 6 MB by default. This is a ceiling, not an allocation: 2,000 scenes with 250 KB of strokes each. */
const STORAGE_MB = 512;

/** Added by the template and by libraries. Debug builds keep them, since Metro and the developer menu need some. */
const NOT_IN_RELEASE = ['INTERNET', 'ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];

const withChineseName = (config) =>
  withStringsXml(config, (mod) => {
    const name = { $: { name: 'app_name' }, _: config.ios.infoPlist.CFBundleDisplayName };
    mod.modResults = AndroidConfig.Strings.setStringItem([name], mod.modResults);
    return mod;
  });

/** The app is paper-white in dark mode too, so the system's bars and dialogs must stay light. */
const withLightTheme = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = mod.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    theme.item.push(
      { $: { name: 'android:windowLightStatusBar' }, _: 'true' },
      { $: { name: 'android:windowBackground' }, _: '@color/splashscreen_background' },
    );
    return mod;
  });

const withLargerStorage = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: String(STORAGE_MB) });
    return mod;
  });

/** Saving to the gallery needs a permission only up to Android 9. */
const withCappedWritePermission = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const write = manifest['uses-permission'].find(({ $ }) => $['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'));
    Object.assign(write.$, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    return mod;
  });

const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
      const lines = [
        '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
        ...NOT_IN_RELEASE.map(
          (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
        ),
        '</manifest>\n',
      ];
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'AndroidManifest.xml'), lines.join('\n'));
      return mod;
    },
  ]);

/** A copy of the fonts would go stale whenever a new string changes their subset. */
const withFontsInPlace = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents += `
// React Native finds a font family at fonts/<family>.ttf among the assets.
android.sourceSets.main.assets.srcDir("$rootDir/../assets")
`;
    return mod;
  });

/** With singleTask, coming back from a bank's app through the launcher closes Play's purchase sheet. */
const withSingleTop = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });

const DEBUG_KEY_IN_RELEASE = / *\/\/ Caution!.*\n.*\n *signingConfig signingConfigs\.debug\n/;

const RELEASE_KEY = `
// A release is signed with the key that these Gradle properties name, and never with the public debug key.
def missingKeyProperties = ['RELEASE_STORE_FILE', 'RELEASE_STORE_PASSWORD', 'RELEASE_KEY_ALIAS', 'RELEASE_KEY_PASSWORD']
    .findAll { !project.findProperty(it) }
if (missingKeyProperties.isEmpty()) {
    def releaseKey = android.signingConfigs.create('release')
    releaseKey.storeFile = file(findProperty('RELEASE_STORE_FILE'))
    releaseKey.storePassword = findProperty('RELEASE_STORE_PASSWORD')
    releaseKey.keyAlias = findProperty('RELEASE_KEY_ALIAS')
    releaseKey.keyPassword = findProperty('RELEASE_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseKey
} else {
    gradle.taskGraph.whenReady { graph ->
        if (['packageRelease', 'packageReleaseBundle'].any { graph.hasTask("\${project.path}:\${it}".toString()) }) {
            throw new GradleException("A release needs your own signing key. Set \${missingKeyProperties.join(', ')} in ~/.gradle/gradle.properties. See docs/phones.md.")
        }
    }
}
`;

const withReleaseKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!DEBUG_KEY_IN_RELEASE.test(contents)) throw new Error("Expo's template signs a release in a new way.");
    mod.modResults.contents = contents.replace(DEBUG_KEY_IN_RELEASE, '') + RELEASE_KEY;
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withChineseName,
    withLargerStorage,
    withLightTheme,
    withCappedWritePermission,
    withReleaseManifest,
    withFontsInPlace,
    withSingleTop,
    withReleaseKey,
  ]);
