import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import easConfig from '../../eas.json';
import { version } from '../../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const INTERNET = 'android.permission.INTERNET';

function introspectConfig(variables = {}) {
  const options = ['config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...options], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      APP_VARIANT: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, manifest: android.manifest.manifest, ...ios };
}

/** Gradle and CocoaPods merge these files into the app, and introspection does not show them. */
function readLibraryFiles(pathPattern) {
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  return readdirSync(modulesDirectory, { recursive: true })
    .filter((relativePath) => pathPattern.test(relativePath.replaceAll('\\', '/')))
    .map((relativePath) => readFileSync(path.join(modulesDirectory, relativePath), 'utf8'));
}

const getMatches = (texts, pattern) =>
  texts.flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));

const release = introspectConfig();
const application = release.manifest.application[0];
const libraryPermissions = getMatches(
  readLibraryFiles(/\/src\/main\/AndroidManifest\.xml$/),
  /<uses-permission[^>]*android:name="([^"]+)"/g,
);

/** The permissions of the app and its libraries, less those marked `tools:node="remove"`. */
function getMergedPermissions({ manifest }) {
  const permissions = new Set(libraryPermissions);
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

describe('identity', () => {
  test("has the app's name, the package's version and one identifier", () => {
    expect(release.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Ihsâ',
      CFBundleShortVersionString: version,
    });
    expect(release.config.android.package).toBe(release.config.ios.bundleIdentifier);
  });

  test('is in portrait on phones', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(release.infoPlist.UISupportedInterfaceOrientations.join()).not.toMatch(/Landscape/);
  });

  test('declares French as its only language', () => {
    expect(release.infoPlist).toMatchObject({
      CFBundleDevelopmentRegion: 'fr',
      CFBundleLocalizations: ['fr'],
    });
  });

  test("follows the system's colour scheme", () => {
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('refers only to images that exist', () => {
    const imagePaths = getMatches([JSON.stringify(release.config)], /"(\.\/assets\/[^"]+)"/g);
    expect(imagePaths).not.toEqual([]);
    expect(imagePaths.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
  });
});

describe('Android release', () => {
  test('has no microphone, storage, overlay or INTERNET permission, libraries included', () => {
    expect(getMergedPermissions(release)).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares the media playback service and no other', () => {
    const types = application.service.map(({ $ }) => $['android:foregroundServiceType']);
    expect(types).toEqual(['mediaPlayback']);
  });

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('turns RTL mirroring off', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });
});

describe('iOS release', () => {
  const { privacyManifests } = release.config.ios;

  test('asks for no protected resource, such as the microphone', () => {
    expect(Object.keys(release.infoPlist).filter((key) => /UsageDescription/.test(key))).toEqual(
      [],
    );
  });

  test('has no entitlement, so no push', () => {
    expect(release.entitlements).toEqual({});
  });

  test('runs in the background for audio only', () => {
    expect(release.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('turns RTL mirroring off', () => {
    expect(release.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('declares no collection and no tracking', () => {
    expect(privacyManifests).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test("declares the same API reasons as its libraries' privacy manifests", () => {
    const reasons = privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (type) => type.NSPrivacyAccessedAPITypeReasons,
    );
    const libraryReasons = getMatches(readLibraryFiles(/\.xcprivacy$/), /<string>(\w{4}\.\d)</g);
    expect(new Set(reasons)).toEqual(new Set(libraryReasons));
  });
});

describe('build profiles', () => {
  test('lets a development build reach Metro', () => {
    const development = introspectConfig(easConfig.build.development.env);
    expect(getMergedPermissions(development)).toContain(INTERNET);
  });

  test.each(['preview', 'production'])('builds %s with the release configuration', (profile) => {
    expect(easConfig.build[profile].env?.APP_VARIANT).toBeUndefined();
  });
});
