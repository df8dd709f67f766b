import { ApiError, noteText } from '@cuepin/core'
import { panel, queryBubble, tapBubble, watchLecture } from '@test/bubble'
import { advanceTime } from '@test/controls'
import { openApp, restartApp, signIn } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'

const ENDED = new ApiError(401, 'expired', 'Your sign-in has ended.')

async function endSignIn({ library, server }) {
  jest.spyOn(server.sync, 'pull').mockRejectedValueOnce(ENDED)
  await act(library.sync.run)
  await advanceTime(0)
}

describe('when overlay access is revoked', () => {
  async function revoke() {
    const app = await watchLecture()
    await act(() => app.device.setPermissions({ overlay: false }))
    return app
  }

  async function revokeAndGrant() {
    const app = await revoke()
    await act(() => app.device.setPermissions({ overlay: true }))
    await act(app.phone.returnToApp)
    return app
  }

  test('the bubble disappears', async () => {
    await revoke()
    expect(queryBubble()).toBeNull()
  })

  test('a notification says that capture is off', async () => {
    const { device } = await revoke()
    expect(device.store.getState().notification.title).toBe('Capture is off')
  })

  test('granting it again brings the bubble back', async () => {
    const { leaveApp } = await revokeAndGrant()
    await leaveApp()
    expect(queryBubble()).toBeVisible()
  })

  test('granting it again removes the notification', async () => {
    const { device } = await revokeAndGrant()
    expect(device.store.getState().notification).toBeNull()
  })
})

test('the bubble waits for the end of Setup', async () => {
  const { capture, flags } = await openApp({ flags: { setupDone: false } })
  expect(capture.store.getState().isRunning).toBe(false)
  await act(() => flags.setState({ setupDone: true }))
  await waitFor(() => expect(capture.store.getState().isRunning).toBe(true))
})

test.each(['overlay', 'notificationAccess'])(
  'the bubble does not start without %s',
  async (name) => {
    const { capture } = await openApp({ permissions: { [name]: false } })
    await act(() => capture.setEnabled(true))
    expect(capture.store.getState().isRunning).toBe(false)
  }
)

test('Stop on the notification turns the switch off, so the bubble stays away', async () => {
  const { device, library, phone } = await watchLecture()
  await act(() => device.emit('stopPressed'))
  await act(() => phone.returnToApp())
  expect(device.android.isServiceRunning()).toBe(false)
  expect(await library.settings.get()).toMatchObject({ bubbleEnabled: false })
})

test('Stop on the notification saves what was typed on the card', async () => {
  const { device, savedClips, user } = await watchLecture()
  await tapBubble()
  await user.type(panel().getByLabelText('Note'), 'The key idea')
  await act(() => device.emit('stopPressed'))
  await advanceTime(0)
  expect((await savedClips()).map(({ note }) => noteText(note))).toEqual(['The key idea'])
})

test('a moment that cannot be saved when the service ends is reported', async () => {
  const { device, library } = await watchLecture()
  await tapBubble()
  library.clips.add = () => Promise.reject(new ApiError(null, 'full', 'The storage is full.'))
  await act(() => device.android.stopService())
  await waitFor(() => expect(device.store.getState().notification.body).toMatch('not saved yet'))
})

test('the switch starts a stopped bubble', async () => {
  const { capture } = await openApp({
    seed: ({ settings }) => settings.edit({ bubbleEnabled: false })
  })
  await act(() => capture.setEnabled(true))
  expect(capture.store.getState().isRunning).toBe(true)
})

test('a bubble that was off during a rotation starts at the new edge', async () => {
  const { capture, frames, rotate } = await watchLecture()
  await act(() => capture.setEnabled(false))
  await rotate()
  await act(() => capture.setEnabled(true))
  await waitFor(() => expect(frames().bubble.x + frames().bubble.width).toBe(640))
})

test('a service that starts with a moment open keeps React Native awake for it', async () => {
  const app = await watchLecture()
  await tapBubble()
  await endSignIn(app)
  await act(() => signIn(app.session))
  await screen.findByText('12:07–12:37')
  await advanceTime(1000)
  expect(app.device.store.getState().isBusy).toBe(true)
})

test('notifications are asked for in place, while Android is still willing to ask', async () => {
  const { capture, device } = await watchLecture({ permissions: { postNotifications: false } })
  device.requestPostNotifications = async () => {
    device.setPermissions({ postNotifications: true })
    return true
  }
  await act(() => capture.openSettings('postNotifications'))
  expect(capture.store.getState().permissions.postNotifications).toBe(true)
  expect(device.store.getState().settingsPage).toBeNull()
})

test('signing out stops the service, with no notification', async () => {
  const { device, session } = await watchLecture()
  await act(() => session.signOut())
  expect(device.store.getState()).toMatchObject({ isRunning: false, notification: null })
})

test('a sign-in that ends during a lecture says that capture is off, and why', async () => {
  const app = await watchLecture()
  await endSignIn(app)
  expect(app.device.store.getState().notification).toEqual({
    title: 'Capture is off',
    body: ENDED.message
  })
})

describe('on a phone that reports the overlay permission late', () => {
  test('a grant that shows only after the return to Cuepin starts the bubble', async () => {
    const { phone } = await openApp({ permissions: { overlay: false } })
    const device = Object.assign(phone.captureDevice, { permissionLagMs: 15_000 })
    await act(phone.returnToApp)
    await advanceTime(5000)
    device.setPermissions({ overlay: true })
    await advanceTime(1000)
    expect(device.android.isServiceRunning()).toBe(true)
  })

  test('a revocation that shows only after its event says that capture is off', async () => {
    const { device } = await watchLecture()
    device.permissionLagMs = 15_000
    const { permissions } = device.store.getState()
    const stale = jest.spyOn(device.android, 'readPermissions').mockReturnValue(permissions)
    await act(() => device.setPermissions({ overlay: false }))
    await advanceTime(5000)
    stale.mockRestore()
    await advanceTime(1000)
    expect(device.store.getState().notification.title).toBe('Capture is off')
  })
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

test('React Native is awake while the library opens under a service that started first', async () => {
  const app = await watchLecture()
  const { databases } = app.phone.sessionServices
  const { open } = databases
  let wasAwake = false
  databases.open = (name) => {
    wasAwake = app.device.store.getState().isBusy
    return open(name)
  }
  await restartApp(app)
  expect(wasAwake).toBe(true)
})
