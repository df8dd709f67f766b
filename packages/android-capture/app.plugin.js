const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW'
]

function intentFilter(...actions) {
  return [{ action: actions.map((action) => ({ $: { 'android:name': action } })) }]
}

const bubbleService = {
  $: {
    'android:name': 'app.cuepin.capture.BubbleService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse'
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Shows a floating button that bookmarks the moment playing in a video app'
      }
    }
  ]
}

const mediaAccessService = {
  $: {
    'android:name': 'app.cuepin.capture.MediaAccessService',
    'android:exported': 'false',
    'android:permission': 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE'
  },
  'intent-filter': intentFilter('android.service.notification.NotificationListenerService')
}

const restartReceiver = {
  $: { 'android:name': 'app.cuepin.capture.RestartReceiver', 'android:exported': 'false' },
  'intent-filter': intentFilter(
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED'
  )
}

/** Replaces elements of the same name, because a prebuild can run over an earlier one. */
function merged(present = [], ours) {
  const names = ours.map((element) => element.$['android:name'])
  return [...present.filter((element) => !names.includes(element.$['android:name'])), ...ours]
}

/** Declares the module's permissions, services and receiver in the app's manifest. */
module.exports = function withAndroidCapture(config) {
  const permitted = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS)

  return withAndroidManifest(permitted, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults)
    application.service = merged(application.service, [bubbleService, mediaAccessService])
    application.receiver = merged(application.receiver, [restartReceiver])
    return manifest
  })
}
