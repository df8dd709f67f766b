import { button, press } from '@test/controls'
import { ACCOUNT } from '@test/memoryServer'
import { openApp, restartApp, signIn } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'

const FRESH_INSTALL = {
  flags: { setupDone: false },
  permissions: { overlay: false, notificationAccess: false, postNotifications: false }
}

async function grantBothAndReturn(phone) {
  phone.captureDevice.setPermissions({ overlay: true, notificationAccess: true })
  await act(phone.returnToApp)
}

test('shows each permission as missing on a fresh install', async () => {
  await openApp(FRESH_INSTALL)

  expect(screen.getByLabelText('Display over other apps: Missing')).toBeVisible()
  expect(screen.getByLabelText('Notification access: Missing')).toBeVisible()
  expect(screen.getByLabelText('Post notifications: Missing')).toBeVisible()
})

test('disables Continue on a fresh install', async () => {
  await openApp(FRESH_INSTALL)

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

test('starts the bubble on Continue, and says that it is on', async () => {
  const { phone } = await openApp(FRESH_INSTALL)
  await grantBothAndReturn(phone)

  await press('Continue')
  await press('No thanks')

  expect(await screen.findByRole('heading', { name: 'The bubble is on' })).toBeVisible()
  expect(phone.captureDevice.store.getState().isRunning).toBe(true)
})

test('asks about YouTube after Continue, and keeps the answer', async () => {
  const { library } = await openApp({ flags: { setupDone: false } })
  await press('Continue')

  await press('Yes, ask YouTube')

  expect(await library.youtubeLookups.state()).toMatchObject({ consent: 'given' })
})

test('ends with a way to YouTube', async () => {
  const { browser } = await openApp({ flags: { setupDone: false } })
  await press('Continue')
  await press('No thanks')

  await press('Open YouTube')

  expect(browser.openLink).toHaveBeenCalledWith('https://www.youtube.com/')
})

test('leads to an empty Library that says where the bubble is', async () => {
  await openApp({ flags: { setupDone: false } })
  await press('Continue')
  await press('No thanks')

  await press('Go to the Library')

  expect(await screen.findByText('The bubble is on. It shows when you leave Cuepin.')).toBeVisible()
  expect(button('Open YouTube')).toBeVisible()
})

const STOPPED_IN_SETTINGS = {
  route: '/settings',
  seed: ({ settings }) => settings.edit({ bubbleEnabled: false })
}

test('leaves a stopped bubble stopped on a later Continue', async () => {
  const { phone } = await openApp(STOPPED_IN_SETTINGS)
  await press(/Permissions/)

  await press('Continue')

  expect(await screen.findByRole('switch', { name: /Show the bubble/ })).not.toBeChecked()
  expect(phone.captureDevice.store.getState().isRunning).toBe(false)
})

test('starts a stopped bubble whose switch led to Setup', async () => {
  const { phone, user } = await openApp({ ...STOPPED_IN_SETTINGS, permissions: { overlay: false } })
  await user.press(await screen.findByRole('switch', { name: /Show the bubble/ }))

  await grantBothAndReturn(phone)

  expect(phone.captureDevice.store.getState().isRunning).toBe(true)
})

describe('a later visit that grants the permissions', () => {
  async function finishSetupFromSettings() {
    const { phone } = await openApp({ route: '/settings', permissions: FRESH_INSTALL.permissions })
    await press(/Permissions/)
    await grantBothAndReturn(phone)
    await press('Continue')
    await press('No thanks')
  }

  test('says that the bubble is on', async () => {
    await finishSetupFromSettings()

    expect(await screen.findByRole('heading', { name: 'The bubble is on' })).toBeVisible()
  })

  test('leads to the Library', async () => {
    await finishSetupFromSettings()

    await press('Go to the Library')

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible()
  })
})

const SECOND_USER = { ...ACCOUNT, id: crypto.randomUUID(), email: 'second@example.org' }

test.each([
  [
    'a second account with no permissions',
    'Set up capture',
    SECOND_USER,
    FRESH_INSTALL.permissions
  ],
  ['a second account with the permissions', 'Library', SECOND_USER, {}],
  ['the account that skipped it', 'Library', ACCOUNT, FRESH_INSTALL.permissions]
])('takes %s to "%s"', async (_, name, user, permissions) => {
  const { server, session } = await openApp({ permissions })
  await act(session.signOut)
  server.auth.exchange = async () => ({ token: 'another token', user })

  await act(() => signIn(session))

  expect(await screen.findByRole('heading', { name })).toBeVisible()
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
