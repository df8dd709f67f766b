import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { openSettingsPage } from './settingsPages'

jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn()
}))

const OWN_PAGE = ActivityAction.NOTIFICATION_LISTENER_DETAIL_SETTINGS
const LIST_OF_APPS = ActivityAction.NOTIFICATION_LISTENER_SETTINGS
const android = { packageName: 'app.cuepin.android', listenerComponent: 'a/b' }

/** Asks for notification access on a phone that has these pages, and gives those that opened. */
async function openedOnPhoneWith(pages, apiLevel = 34) {
  const opened = []
  startActivityAsync.mockImplementation(async (action) => {
    if (!pages.includes(action)) throw new Error('android.content.ActivityNotFoundException')
    opened.push(action)
  })
  await openSettingsPage('notificationAccess', android, apiLevel)
  return opened
}

// Each page that fails to open is logged.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}))

test("notification access opens on Cuepin's own page", async () => {
  expect(await openedOnPhoneWith([OWN_PAGE, LIST_OF_APPS])).toEqual([OWN_PAGE])
})

test('a phone that lacks that page opens the list of apps', async () => {
  expect(await openedOnPhoneWith([LIST_OF_APPS])).toEqual([LIST_OF_APPS])
})

test('Android 10 opens the list of apps', async () => {
  expect(await openedOnPhoneWith([OWN_PAGE, LIST_OF_APPS], 29)).toEqual([LIST_OF_APPS])
})

test('a phone with neither page says what to do', async () => {
  await expect(openedOnPhoneWith([])).rejects.toThrow("Search for it in your phone's Settings")
})
