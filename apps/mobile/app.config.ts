import { colors } from '@cuepin/theme'
import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Cuepin',
  slug: 'cuepin',
  version: '0.1.0',
  scheme: 'cuepin',
  platforms: ['android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  primaryColor: colors.accent,
  android: {
    package: 'app.cuepin.android',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.page
    },
    // Libraries ask for these, for features that Cuepin does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
    ]
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // A debug build's own manifest allows plain HTTP again, for Metro and the dev server.
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: colors.page }
    ],
    ['expo-notifications', { icon: './assets/logo.png', color: colors.accent }],
    ['expo-share-intent', { androidIntentFilters: ['text/*'], disableIOS: true }],
    '@cuepin/android-capture'
  ]
}

export default config
