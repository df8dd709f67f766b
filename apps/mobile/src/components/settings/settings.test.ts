import { screen } from '@testing-library/react-native'
import { findButton, press } from '@test/controls'
import { openApp, restartApp } from '@test/openApp'

const route = '/settings'
const toggle = (name) => screen.findByRole('switch', { name })

async function typeSeconds(user, row, text) {
  await press(row)
  await user.clear(screen.getByLabelText('Seconds'))
  await user.type(screen.getByLabelText('Seconds'), text)
  await press('Save')
}

test('stops the bubble when it is switched off', async () => {
  const { phone, user } = await openApp({ route })

  await user.press(await toggle(/Show the bubble/))

  await screen.findByRole('switch', { name: /Show the bubble/, checked: false })
  expect(phone.captureDevice.android.isServiceRunning()).toBe(false)
})

test('leads to Setup when the bubble is switched on without its permissions', async () => {
  const { user } = await openApp({ route, permissions: { overlay: false } })

  await user.press(await toggle(/Show the bubble/))

  expect(await screen.findByRole('heading', { name: 'Set up capture' })).toBeVisible()
})

test('links the permission status to Setup', async () => {
  await openApp({ route, permissions: { postNotifications: false } })

  await press(/1 missing/)

  expect(await screen.findByLabelText('Post notifications: Missing')).toBeVisible()
})

test('changes the size of the bubble', async () => {
  const { library, user } = await openApp({ route })

  await press(/Bubble size/)
  await user.press(screen.getByRole('radio', { name: 'Large' }))

  expect(await findButton(/Bubble size.*Large/)).toBeVisible()
  expect(await library.settings.get()).toMatchObject({ bubbleSize: 'large' })
})

test.each([/Save on tap/, /Only while a video is open/, /Other YouTube players/])(
  'keeps %s over a restart',
  async (name) => {
    const app = await openApp({ route })
    await app.user.press(await toggle(name))

    await restartApp(app, route)

    expect(await toggle(name)).toBeChecked()
  }
)

test('takes a typed clip length', async () => {
  const { user } = await openApp({ route })

  await typeSeconds(user, /Default clip length/, ' 45 ')

  expect(await findButton(/Default clip length.*45 s/)).toBeVisible()
})

test('takes a common pre-roll in one tap', async () => {
  await openApp({ route })

  await press(/Pre-roll/)
  await press('10 s')

  expect(await findButton(/Pre-roll.*10 s/)).toBeVisible()
})

test('shows what a tap would keep', async () => {
  await openApp({ route })

  expect(await screen.findByText('A capture at 12:10 keeps 12:07–12:37.')).toBeVisible()
})

test('says when the pre-roll makes a clip end before its moment', async () => {
  await openApp({
    route,
    seed: ({ settings }) => settings.edit({ preRollSec: 20, defaultLengthSec: 15 })
  })

  expect(await screen.findByText(/keeps 11:50–12:05, and misses that moment/)).toBeVisible()
})

test('refuses a pre-roll past its limit, with the reason', async () => {
  const { library, user } = await openApp({ route })

  await typeSeconds(user, /Pre-roll/, '31')

  expect(await screen.findByRole('alert')).toHaveTextContent(/from 0 to 30/)
  expect(await library.settings.get()).toMatchObject({ preRollSec: 3 })
})

test('opens the support page that the build names', async () => {
  const { browser, build } = await openApp({ route })

  await press(/Support the developer/)

  expect(browser.openPage).toHaveBeenCalledWith(build.supportUrl)
})

test('takes a support page that is only a path as one on the server', async () => {
  const build = { serverUrl: 'https://cuepin.example.org', supportUrl: '/donate' }
  const { browser } = await openApp({ route, services: { build } })

  await press(/Support the developer/)

  expect(browser.openPage).toHaveBeenCalledWith('https://cuepin.example.org/donate')
})

test('says which address signs in to the extension', async () => {
  await openApp({ route })

  expect(await screen.findByText(/with the same server and email address$/)).toBeVisible()
})
