import { androidCapture } from '@cuepin/android-capture'
import { randomUUID } from 'expo-crypto'
import { openURL } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { AccessibilityInfo, Platform } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { haptics } from '@/lib/haptics'
import type { CaptureDevice } from './device'
import { openSettingsPage } from './settingsPages'

/** The id of the "Capture is off" notification, and of its channel. */
const NOTIFICATION_ID = 'capture-notice'
const ANDROID_8_0 = 26

const apiLevel = Number(Platform.Version)

const SHOW_SILENTLY: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false
}

function watchScreenReader(): StoreApi<boolean> {
  const isOn = createStore<boolean>(() => false)
  AccessibilityInfo.addEventListener('screenReaderChanged', isOn.setState)
  void AccessibilityInfo.isScreenReaderEnabled().then(isOn.setState)
  return isOn
}

export const androidDevice: CaptureDevice = {
  android: androidCapture,
  isScreenReaderOn: watchScreenReader(),
  permissionLagMs: apiLevel === ANDROID_8_0 ? 15_000 : 0,
  openSettings: (page) => openSettingsPage(page, androidCapture, apiLevel),

  requestPostNotifications: async () => {
    const { canAskAgain } = await Notifications.getPermissionsAsync()
    if (canAskAgain) await Notifications.requestPermissionsAsync()
    return canAskAgain
  },

  setNotification: async (text) => {
    if (!text) return Notifications.dismissNotificationAsync(NOTIFICATION_ID)

    // With no handler, the library drops a notification while Cuepin is on screen.
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(SHOW_SILENTLY)
    })
    await Notifications.setNotificationChannelAsync(NOTIFICATION_ID, {
      name: 'Capture is off',
      importance: Notifications.AndroidImportance.DEFAULT
    })
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: text,
      trigger: { channelId: NOTIFICATION_ID }
    })
  },

  openApp: (route) => void openURL(`cuepin:/${route}`),
  vibrate: haptics.tick,
  newId: randomUUID
}
