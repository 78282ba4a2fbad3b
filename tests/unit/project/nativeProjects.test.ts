import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT } from '../../../scripts/lib/paths';
import { fonts } from '../../../src/theme/theme';

const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');
const fontFiles = Object.values(fonts).map((family) => `${family}.ttf`);

test('the project’s own postinstall puts Skia’s libraries in place, since npm may skip Skia’s', () => {
  expect(JSON.parse(read('package.json')).scripts.postinstall.split(' && ')).toContain('install-skia');
  for (const platform of ['ios', 'android']) {
    expect(existsSync(path.join(ROOT, 'node_modules/@shopify/react-native-skia/libs', platform))).toBe(true);
  }
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/SolidGeometry/Info.plist'));
  const project = read('ios/SolidGeometry.xcodeproj/project.pbxproj');

  test('is named in Chinese, and asks in Chinese for the photo library alone', () => {
    expect(info).toMatchObject({ CFBundleDisplayName: '立体几何', CFBundleDevelopmentRegion: 'zh-Hans' });
    const prompts = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(prompts).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
    for (const key of prompts) expect(info[key]).toMatch(/^[\u4e00-\u9fff，]+。$/);
  });

  test('turns every way on phones and tablets', () => {
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('adopts scenes, without which a build by Xcode 27 crashes at launch', () => {
    expect(info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('declares no tracking and no collected data', () => {
    const privacy = plist.parse(read('ios/SolidGeometry/PrivacyInfo.xcprivacy'));
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(privacy.NSPrivacyAccessedAPITypes).toHaveLength(4);
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  test.each(fontFiles)('ships %s', (file) => {
    expect(info.UIAppFonts).toContain(file);
    expect(project).toContain(`path = "../assets/fonts/${file}"`);
    expect(project).toContain(`${file} in Resources`);
  });
});

describe('the Android project', () => {
  const manifestAt = async (file: string) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(path.resolve(ROOT, file))).manifest;
  const permissionsAt = async (file: string) => ((await manifestAt(file))['uses-permission'] ?? []).map(({ $ }) => $);
  const MAIN = 'android/app/src/main/AndroidManifest.xml';

  const autolinking = (command: string) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [path.join(ROOT, 'node_modules/expo/bin/autolinking'), command, '--platform', 'android', '--json'],
        { cwd: ROOT, encoding: 'utf8' },
      ),
    );

  /** The manifests of the libraries that Gradle will link, which it merges into the app's. */
  function libraryManifests(): string[] {
    type Project = { sourceDir: string };
    const expoModules: { projects: Project[] }[] = autolinking('resolve').modules;
    const others: { platforms: { android: Project } }[] = Object.values(
      autolinking('react-native-config').dependencies,
    );
    return [...expoModules.flatMap(({ projects }) => projects), ...others.map(({ platforms }) => platforms.android)]
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file));
  }

  test('keeps only the permissions in use in a release, whatever its libraries ask for', async () => {
    const asked = (await Promise.all([MAIN, ...libraryManifests()].map(permissionsAt))).flat();
    const kept = new Set(asked.map((permission) => permission['android:name']));
    for (const permission of await permissionsAt('android/app/src/release/AndroidManifest.xml')) {
      if (permission['tools:node'] === 'remove') kept.delete(permission['android:name']);
    }
    kept.delete('com.android.vending.BILLING');
    expect([...kept].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks to write files only up to Android 9', async () => {
    expect(await permissionsAt(MAIN)).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  test('is named in Chinese, turns freely and sends no backup', async () => {
    const [application] = (await manifestAt(MAIN)).application!;
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('<string name="app_name">立体几何</string>');
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.activity![0].$['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps a payment open while the user visits a bank’s app', async () => {
    const [application] = (await manifestAt(MAIN)).application!;
    expect(application.activity![0].$['android:launchMode']).toBe('singleTop');
  });

  test('signs a release with the key of the Gradle properties, or else stops', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle.match(/\w+ \{[^{}]*signingConfigs\.debug/g)).toEqual([expect.stringMatching(/^debug \{/)]);
    for (const part of ['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD']) {
      expect(gradle).toContain(`findProperty('RELEASE_${part}')`);
    }
    expect(gradle).toContain('android.buildTypes.release.signingConfig = releaseKey');
    expect(gradle).toMatch(/throw new GradleException\("A release needs your own signing key/);
  });

  test('has room for a thousand scenes with their strokes', () => {
    const megabytes = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(read('android/gradle.properties'));
    expect(Number(megabytes?.[1])).toBeGreaterThanOrEqual(250);
  });

  test.each(fontFiles)('ships %s', (file) => {
    expect(read('android/app/build.gradle')).toContain('assets.srcDir("$rootDir/../assets")');
    expect(existsSync(path.join(ROOT, 'assets/fonts', file))).toBe(true);
  });
});
