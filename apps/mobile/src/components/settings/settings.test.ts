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

test('takes the bubble off the screen when it is switched off', async () => {
  const { user } = await openApp({ route })
  await findButton('Capture this moment')

  await user.press(await toggle(/Show the bubble/))

  await screen.findByRole('switch', { name: /Show the bubble/, checked: false })
  expect(screen.queryByRole('button', { name: 'Capture this moment' })).toBeNull()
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

test('keeps "Save on tap" over a restart', async () => {
  const app = await openApp({ route })
  await app.user.press(await toggle(/Save on tap/))

  await restartApp(app, route)

  expect(await toggle(/Save on tap/)).toBeChecked()
})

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
