import { pressOnPanel, tapBubble, watchLecture } from '@test/bubble'
import { openApp, restartApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'
import { TOAST_MS } from './bubble'

const queryBubble = () => screen.queryByRole('button', { name: 'Capture this moment' })

test('revoking overlay access removes the bubble and says that capture is off', async () => {
  const { device } = await watchLecture()
  await act(() => device.setPermissions({ overlay: false }))
  expect(queryBubble()).toBeNull()
  expect(device.store.getState().notice.title).toBe('Capture is off')
})

test('granting overlay access again brings the bubble back and clears the notice', async () => {
  const { device, phone } = await watchLecture()
  await act(() => device.setPermissions({ overlay: false }))
  await act(() => device.setPermissions({ overlay: true }))
  await act(() => phone.returnToApp())
  expect(queryBubble()).toBeVisible()
  expect(device.store.getState().notice).toBeNull()
})

test('the bubble waits for the end of Setup', async () => {
  const { flags } = await openApp({ flags: { setupDone: false } })
  expect(queryBubble()).toBeNull()
  await act(() => flags.setState({ setupDone: true }))
  await waitFor(() => expect(queryBubble()).toBeVisible())
})

test.each(['overlay', 'notificationAccess'])(
  'the bubble does not start without %s',
  async (name) => {
    const { capture } = await openApp({ permissions: { [name]: false } })
    await act(() => capture.setEnabled(true))
    expect(queryBubble()).toBeNull()
  }
)

test('Stop on the notification turns the switch off, so the bubble stays away', async () => {
  const { device, library, phone } = await watchLecture()
  await act(() => device.emit('stopPressed'))
  await act(() => phone.returnToApp())
  expect(queryBubble()).toBeNull()
  expect(await library.settings.get()).toMatchObject({ bubbleEnabled: false })
})

test('the switch starts a stopped bubble', async () => {
  const { capture } = await openApp({
    seed: ({ settings }) => settings.edit({ bubbleEnabled: false })
  })
  await act(() => capture.setEnabled(true))
  expect(queryBubble()).toBeVisible()
})

test('a bubble that was off during a rotation starts at the new edge', async () => {
  const { capture, frames, rotate } = await watchLecture()
  await act(() => capture.setEnabled(false))
  await rotate()
  await act(() => capture.setEnabled(true))
  await waitFor(() => expect(frames().bubble.x + frames().bubble.width).toBe(640))
})

test('a service that starts with a draft open keeps React Native awake for it', async () => {
  const { capture, device, network } = await watchLecture()
  await act(() => network.setOnline(false))
  await tapBubble()
  await act(() => device.android.stopService())
  await act(() => capture.refresh())
  expect(device.store.getState().isBusy).toBe(true)
})

test('notifications are asked for in place, while Android is still willing to ask', async () => {
  const { capture, device } = await watchLecture({ permissions: { postNotifications: false } })
  device.askToNotify = async () => {
    device.setPermissions({ postNotifications: true })
    return true
  }
  await act(() => capture.openSettings('postNotifications'))
  expect(capture.store.getState().permissions.postNotifications).toBe(true)
  expect(device.store.getState().settingsPage).toBeNull()
})

test('signing out stops the service', async () => {
  const { device, session } = await watchLecture()
  await act(() => session.signOut())
  expect(device.android.isServiceRunning()).toBe(false)
})

test('a deletion that waits for the network stops the service', async () => {
  const { device, network, session } = await watchLecture()
  await act(() => network.setOnline(false))
  await act(() => session.deleteAccount())
  expect(device.android.isServiceRunning()).toBe(false)
})

test('a service that started at boot is left running while the library opens', async () => {
  const app = await watchLecture()
  const wasRunning = []
  app.device.store.subscribe(({ isRunning }) => wasRunning.push(isRunning))
  await restartApp(app)
  await waitFor(() => expect(queryBubble()).toBeVisible())
  expect(wasRunning).not.toContain(false)
})

test('the overlay stays busy until a saved clip has had its try at syncing', async () => {
  const { device, server } = await watchLecture()
  const { push } = server.sync
  const answer = Promise.withResolvers()
  server.sync.push = (request) => answer.promise.then(() => push(request))
  await tapBubble()
  await pressOnPanel('Save')
  await screen.findByText('Saved 12:07–12:37')
  await act(() => jest.advanceTimersByTimeAsync(TOAST_MS))
  expect(device.store.getState().isBusy).toBe(true)

  answer.resolve()
  await waitFor(() => expect(device.store.getState().isBusy).toBe(false))
})
