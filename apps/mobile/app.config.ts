import { colors } from '@cuepin/theme'
import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins'
import rootPackage from '../../package.json' with { type: 'json' }
import { buildPlayerPage } from './playerPage/build.js'

/** Libraries ask for these, for features that Cuepin does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // A count on the app's icon, for each maker's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE'
]

/** Android takes an update only if this number has not fallen. Version 1.2.3 gives 1002003. */
function versionCodeOf(version: string): number {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(version)
  if (!parts) throw new Error(`The version must be three numbers under 1000, not "${version}"`)
  const [, major, minor, patch] = parts
  return Number(major) * 1_000_000 + Number(minor) * 1000 + Number(patch)
}

const config: ExpoConfig = {
  name: 'Cuepin',
  slug: 'cuepin',
  version: rootPackage.version,
  scheme: 'cuepin',
  platforms: ['android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  primaryColor: colors.accent,
  extra: { playerPage: buildPlayerPage() },
  android: {
    package: 'app.cuepin.android',
    versionCode: versionCodeOf(rootPackage.version),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.page
    },
    blockedPermissions: UNUSED_PERMISSIONS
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
    '@cuepin/android-capture',
    './plugins/withCancelledResults',
    './plugins/withGradleMemory',
    './plugins/withLatestIntent'
  ]
}

// The screens are in English and time runs left to right, so no phone's language mirrors them.
export default withAndroidManifest(config, (project) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults)
  application.$['android:supportsRtl'] = 'false'
  return project
})
