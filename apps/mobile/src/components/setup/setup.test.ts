import { act, screen } from '@testing-library/react-native'
import { button, press } from '@test/controls'
import { openApp, restartApp } from '@test/openApp'

const FRESH_INSTALL = {
  flags: { setupDone: false },
  permissions: { overlay: false, notificationAccess: false, postNotifications: false }
}

async function grantBothAndReturn(phone) {
  phone.captureDevice.setPermissions({ overlay: true, notificationAccess: true })
  await act(phone.returnToApp)
}

test('shows each permission as missing on a fresh install, with Continue disabled', async () => {
  await openApp(FRESH_INSTALL)

  expect(screen.getByLabelText('Display over other apps: Missing')).toBeVisible()
  expect(screen.getByLabelText('Notification access: Missing')).toBeVisible()
  expect(screen.getByLabelText('Post notifications: Missing')).toBeVisible()
  expect(button('Continue')).toBeDisabled()
})

test('enables Continue on a return with overlay and notification access granted', async () => {
  const { phone } = await openApp(FRESH_INSTALL)

  await grantBothAndReturn(phone)

  expect(screen.getByLabelText('Display over other apps: Granted')).toBeVisible()
  expect(screen.getByLabelText('Notification access: Granted')).toBeVisible()
  expect(button('Continue')).toBeEnabled()
})

test.each([
  ['Display over other apps', 'overlay'],
  ['Notification access', 'notificationAccess'],
  ['Post notifications', 'postNotifications']
])('opens the system page for "%s"', async (title, page) => {
  const { phone } = await openApp(FRESH_INSTALL)

  await press(`Allow: ${title}`)

  expect(phone.captureDevice.store.getState().settingsPage).toBe(page)
})

test('leads from a greyed-out switch to App info', async () => {
  const { phone } = await openApp(FRESH_INSTALL)

  await press(/Is the switch greyed out/)
  await press('Open App info')

  expect(phone.captureDevice.store.getState().settingsPage).toBe('appInfo')
})

test('starts the bubble and opens the Library on Continue', async () => {
  const { phone } = await openApp(FRESH_INSTALL)
  await grantBothAndReturn(phone)

  await press('Continue')

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
  expect(phone.captureDevice.store.getState().isRunning).toBe(true)
})

test('opens the Library with capture off on Skip', async () => {
  await openApp(FRESH_INSTALL)

  await press('Skip')

  expect(await screen.findByText(/Capture is off/)).toBeVisible()
})

test('does not come back by itself after the first run', async () => {
  const app = await openApp(FRESH_INSTALL)
  await press('Skip')

  await restartApp(app)

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
})
