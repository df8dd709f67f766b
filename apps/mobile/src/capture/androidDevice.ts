import { androidCapture } from '@cuepin/android-capture'
import { randomUUID } from 'expo-crypto'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { openURL } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { haptics } from '@/components/ui/haptics'
import type { CaptureDevice, SettingsPage } from './device'

const NOTICE = 'capture-notice'
const ANDROID_11 = 30

const SHOWN: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false
}

function intentFor(page: SettingsPage): Parameters<typeof startActivityAsync> {
  const { packageName, listenerComponent } = androidCapture

  switch (page) {
    case 'overlay':
      return [ActivityAction.MANAGE_OVERLAY_PERMISSION, { data: `package:${packageName}` }]
    case 'notificationAccess':
      if (Number(Platform.Version) < ANDROID_11) {
        return [ActivityAction.NOTIFICATION_LISTENER_SETTINGS]
      }
      return [
        ActivityAction.NOTIFICATION_LISTENER_DETAIL_SETTINGS,
        {
          extra: {
            'android.provider.extra.NOTIFICATION_LISTENER_COMPONENT_NAME': listenerComponent
          }
        }
      ]
    case 'postNotifications':
      return [
        ActivityAction.APP_NOTIFICATION_SETTINGS,
        { extra: { 'android.provider.extra.APP_PACKAGE': packageName } }
      ]
    case 'appInfo':
      return [ActivityAction.APPLICATION_DETAILS_SETTINGS, { data: `package:${packageName}` }]
  }
}

export const androidDevice: CaptureDevice = {
  android: androidCapture,

  openSettings: async (page) => {
    await startActivityAsync(...intentFor(page))
  },

  askToNotify: async () => {
    const { canAskAgain } = await Notifications.getPermissionsAsync()
    if (canAskAgain) await Notifications.requestPermissionsAsync()
    return canAskAgain
  },

  setNotice: async (notice) => {
    if (!notice) return Notifications.dismissNotificationAsync(NOTICE)

    // With no handler, the library drops a notification while Cuepin is on screen.
    Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(SHOWN) })
    await Notifications.setNotificationChannelAsync(NOTICE, {
      name: 'Capture is off',
      importance: Notifications.AndroidImportance.DEFAULT
    })
    await Notifications.scheduleNotificationAsync({
      identifier: NOTICE,
      content: notice,
      trigger: { channelId: NOTICE }
    })
  },

  openApp: (route) => void openURL(`cuepin:/${route}`),
  vibrate: haptics.tick,
  newId: randomUUID
}
