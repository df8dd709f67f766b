import { execFileSync } from 'node:child_process'
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { logoPath } from '@cuepin/theme'
import configPlugins from 'expo/config-plugins'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest

const root = join(import.meta.dirname, '../..')
const app = join(root, 'apps/mobile')
const rootCopy = mkdtempSync(join(tmpdir(), 'cuepin-prebuild-'))
const copy = join(rootCopy, 'apps/mobile')

const nameOf = (element) => element.$['android:name']
const source = (path) => readFileSync(join(import.meta.dirname, path), 'utf8')
const generated = (path) => readFileSync(join(copy, 'android', path), 'utf8')
const kotlin = (name) => source(`android/src/main/java/${name.replaceAll('.', '/')}.kt`)
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort()

function run(cwd, command, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' }
  return execFileSync(join(root, 'node_modules/.bin', command), args, { cwd, env, stdio: 'pipe' })
}

describe('the generated Android project', () => {
  let manifest
  let application
  let linked

  const component = (name) =>
    [...application.service, ...application.receiver].find((each) => nameOf(each).endsWith(name))
  const actionsOf = (name) => component(name)['intent-filter'][0].action.map(nameOf)

  beforeAll(async () => {
    for (const name of ['package.json', 'app.config.ts', 'assets', 'playerPage', 'plugins']) {
      cpSync(join(app, name), join(copy, name), { recursive: true })
    }
    writeFileSync(join(rootCopy, 'package.json'), JSON.stringify({ version: '1.20.3' }))
    symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'))
    run(copy, 'expo', 'prebuild', '--platform', 'android', '--no-install')

    const path = join(copy, 'android/app/src/main/AndroidManifest.xml')
    manifest = (await readAndroidManifestAsync(path)).manifest
    application = manifest.application[0]

    const resolved = run(app, 'expo-modules-autolinking', 'resolve', '-p', 'android', '--json')
    linked = JSON.parse(resolved).modules.flatMap(({ projects = [] }) => projects)
  }, 300_000)

  afterAll(() => rmSync(rootCopy, { recursive: true }))

  test('links the capture module', () => {
    const classes = linked.flatMap(({ modules }) => modules).map(({ classifier }) => classifier)
    expect(classes).toContain('app.cuepin.capture.CaptureModule')
  })

  test('asks, together with its Expo modules, for these permissions and no other', async () => {
    const paths = linked.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    const modules = await Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync))
    const asked = [{ manifest }, ...modules].flatMap(
      (each) => each.manifest['uses-permission'] ?? []
    )
    const blocked = asked.filter(({ $ }) => $['tools:node'] === 'remove')
    const left = new Set(asked.map(nameOf)).difference(new Set(blocked.map(nameOf)))

    expect([...left].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE'
    ])
  })

  test('declares the bubble as a special-use foreground service, with its reason', () => {
    const service = component('BubbleService')
    expect(service.$['android:foregroundServiceType']).toBe('specialUse')
    expect(service.property.map(nameOf)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE'])
  })

  test('declares a notification listener that only Android can bind', () => {
    expect(component('MediaAccessService').$['android:permission']).toBe(
      'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE'
    )
    expect(actionsOf('MediaAccessService')).toEqual([
      'android.service.notification.NotificationListenerService'
    ])
  })

  test('hears of a reboot and of an update', () => {
    expect(actionsOf('RestartReceiver')).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED'
    ])
  })

  test.each(['BubbleService', 'MediaAccessService', 'RestartReceiver'])(
    'declares %s by the name of its class, closed to other apps',
    (name) => {
      expect(kotlin(nameOf(component(name)))).toContain(`class ${name} :`)
      expect(component(name).$['android:exported']).toBe('false')
    }
  )

  test('gives a restored activity the link or share that reopened it', () => {
    expect(generated('app/src/main/java/app/cuepin/android/MainActivity.kt')).toMatch(
      /^import expo\.modules\.shareintent\..*^class MainActivity.*fun onNewIntent/ms
    )
  })

  test('cancels the calls that wait for a result when the activity is swiped away', () => {
    expect(generated('app/src/main/java/app/cuepin/android/MainActivity.kt')).toMatch(
      /^class MainActivity.*fun startActivityForResult.*fun onDestroy.*RESULT_CANCELED/ms
    )
  })

  test.each([
    ['expo-intent-launcher', 'intentlauncher/IntentLauncherModule.kt'],
    ['expo-sharing', 'sharing/SharingModule.kt'],
    ['expo-document-picker', 'documentpicker/DocumentPickerModule.kt']
  ])('links an %s that asks for its result by the call that the activity notes', (name, file) => {
    const { sourceDir } = linked.find((project) => project.name === name)
    expect(readFileSync(join(sourceDir, 'src/main/java/expo/modules', file), 'utf8')).toMatch(
      /throwingActivity\.startActivityForResult\(intent, \w+\)/
    )
  })

  test('links a share library whose pending intent the activity can set', () => {
    const { sourceDir } = linked.find(({ name }) => name === 'expo-share-intent')
    const path = 'src/main/java/expo/modules/shareintent/ExpoShareIntentSingleton.kt'
    expect(readFileSync(join(sourceDir, path), 'utf8')).toMatch(/^ +var intent: Intent\?/m)
  })

  test("keeps the app's data out of Android's backup", () => {
    expect(application.$['android:allowBackup']).toBe('false')
  })

  test('allows no plain HTTP in a release', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false')
  })

  test('delivers Back as a key, which is how the card hears it', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false')
  })

  test('needs Android 8, the first with overlay windows for apps', () => {
    expect(generated('gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m)
  })

  test("takes its version's name and code from the root package", () => {
    expect(generated('app/build.gradle')).toMatch(/versionCode 1020003\s+versionName "1\.20\.3"/)
  })

  test('gives Gradle 4 GB of memory', () => {
    expect(generated('gradle.properties')).toMatch(/^org\.gradle\.jvmargs=-Xmx4g /m)
  })
})

// No compiler sees both sides of these names.
describe('the Kotlin module', () => {
  const types = source('src/types.ts')

  test('defines what its TypeScript type promises', () => {
    const module = kotlin('app.cuepin.capture.CaptureModule')
    const interfaceSource = types.slice(types.indexOf('interface AndroidCapture'))
    expect(['addListener', ...namesIn(module, /(?:Function|Constant)\("(\w+)"\)/g)]).toEqual(
      namesIn(interfaceSource, /^ {2}(?:readonly )?(\w+):/gm)
    )
  })

  test('sends the events that its TypeScript type names', () => {
    const events = kotlin('app.cuepin.capture.CaptureEvents')
    expect(namesIn(events, /= "(\w+)"/g)).toEqual(namesIn(types, /^ {2}\| '(\w+)'/gm))
  })

  test("shows Cuepin's mark on its notification", () => {
    expect(source('android/src/main/res/drawable/cuepin_mark.xml')).toContain(logoPath)
  })
})
