import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ihsa.mobile';
const LANGUAGE = 'fr';

const EMERALD = '#0F5A44';
const DEEP_EMERALD = '#073B2E';
const LIGHT_BACKGROUND = '#F7F3EA';
const DARK_BACKGROUND = '#0B1520';

// Release is the default, so that a missing variable cannot ship a build with network access.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** Expo's template or a library can add these to the manifest; the app never uses them. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Firebase Messaging, which expo-notifications links for push notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer, which expo-notifications links through expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** A development build needs these to reach Metro and to show React Native's debug overlay. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The union of the reasons in the privacy manifests of the linked libraries. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Ihsâ',
  slug: 'ihsa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: EMERALD,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: LANGUAGE },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: DEEP_EMERALD,
    },
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: EMERALD,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-localization', { supportsRTL: false, supportedLocales: [LANGUAGE] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 176,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
