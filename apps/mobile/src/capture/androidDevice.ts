import { androidCapture } from '@cuepin/android-capture'
import { randomUUID } from 'expo-crypto'
import { openURL } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { AccessibilityInfo, Platform } from 'react-native'
import { createStore, type StoreApi } from 'zustand'
import { haptics } from '@/components/ui/haptics'
import type { CaptureDevice } from './device'
import { openSettingsPage } from './settingsPages'

const NOTICE = 'capture-notice'
const ANDROID_8_0 = 26

const apiLevel = Number(Platform.Version)

const SHOWN: Notifications.NotificationBehavior = {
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
