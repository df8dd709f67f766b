import type { AndroidCapture } from '@cuepin/android-capture'
import { InputError, logError } from '@cuepin/core'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import type { SettingsPage } from './device'

const ANDROID_11 = 30

type Intent = Parameters<typeof startActivityAsync>

/** Opens the best page that this phone has, and settles once the person is back. */
export async function openSettingsPage(
  page: SettingsPage,
  android: AndroidCapture,
  apiLevel: number
): Promise<void> {
  for (const intent of intentsFor(page, android, apiLevel)) {
    try {
      await startActivityAsync(...intent)
      return
    } catch (error) {
      logError(error)
    }
  }
  throw new InputError(
    'no-settings-page',
    "That page did not open. Search for it in your phone's Settings."
  )
}

function intentsFor(page: SettingsPage, android: AndroidCapture, apiLevel: number): Intent[] {
  const { packageName, listenerComponent } = android
  const thisApp = { data: `package:${packageName}` }
  const appInfo: Intent = [ActivityAction.APPLICATION_DETAILS_SETTINGS, thisApp]

  switch (page) {
    case 'overlay':
      return [[ActivityAction.MANAGE_OVERLAY_PERMISSION, thisApp], appInfo]
    case 'notificationAccess': {
      const extra = {
        'android.provider.extra.NOTIFICATION_LISTENER_COMPONENT_NAME': listenerComponent
      }
      const ownPage: Intent = [ActivityAction.NOTIFICATION_LISTENER_DETAIL_SETTINGS, { extra }]
      const listOfApps: Intent = [ActivityAction.NOTIFICATION_LISTENER_SETTINGS]
      return apiLevel >= ANDROID_11 ? [ownPage, listOfApps] : [listOfApps]
    }
    case 'postNotifications': {
      const extra = { 'android.provider.extra.APP_PACKAGE': packageName }
      return [[ActivityAction.APP_NOTIFICATION_SETTINGS, { extra }], appInfo]
    }
    case 'appInfo':
      return [appInfo]
  }
}
