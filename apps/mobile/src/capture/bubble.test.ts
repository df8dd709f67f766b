import { ApiError } from '@cuepin/core'
import { longPressBubble, pressOnPanel, queryBubble, tapBubble, watchLecture } from '@test/bubble'
import { advanceTime } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen, waitFor } from '@testing-library/react-native'
import { TOAST_MS } from './toasts'

test('a bubble that starts while Cuepin is in front has no window', async () => {
  const { store } = (await openApp()).phone.captureDevice
  await waitFor(() => expect(store.getState().isRunning).toBe(true))
  expect(store.getState().frames.bubble).toBeNull()
})

test('the bubble hides when Cuepin comes to the front, and its service runs on', async () => {
  const { device, phone } = await watchLecture()
  await act(phone.returnToApp)
  expect(device.store.getState()).toMatchObject({ isRunning: true, frames: { bubble: null } })
})

test('by default the bubble stays when the video is closed', async () => {
  const { play } = await watchLecture()
  await act(() => play(null))
  expect(queryBubble()).toBeVisible()
})

describe('with "Only while a video is open"', () => {
  const flags = { onlyWithVideo: true }

  test('the bubble hides when the video is closed', async () => {
    const { play } = await watchLecture({ flags })
    await act(() => play(null))
    expect(queryBubble()).toBeNull()
  })

  test('the bubble returns with the next video', async () => {
    const { play } = await watchLecture({ flags })
    await act(() => play(null))
    await act(() => play({ state: 'paused' }))
    expect(queryBubble()).toBeVisible()
  })

  test('music in another app does not keep the bubble', async () => {
    const { device } = await watchLecture({ flags })
    const otherPlayback = { 'org.example.music': device.store.getState().playback }
    await act(() => device.store.setState({ playback: null, otherPlayback }))
    expect(queryBubble()).toBeNull()
  })

  test('the bubble stays when notification access is lost, so that a tap can say so', async () => {
    const { device } = await watchLecture({ flags })
    await act(() => device.setPermissions({ notificationAccess: false }))
    expect(queryBubble()).toBeVisible()
  })
})

async function saveOnPill() {
  await tapBubble()
  await pressOnPanel('Fold the card')
  await pressOnPanel('Save')
}

test.each([
  ['Save on the pill', saveOnPill, {}],
  ['Save on tap', tapBubble, { saveOnTap: true }],
  ['a long press', longPressBubble, {}]
])('React Native stays awake while %s waits for the database', async (_, save, flags) => {
  const { device, library } = await watchLecture({ flags })
  library.clips.add = () => new Promise(() => {})
  await save()
  await advanceTime(1000)
  expect(device.store.getState().isBusy).toBe(true)
})

test('React Native stays awake until a saved clip has had its try at syncing', async () => {
  const { device, server } = await watchLecture()
  const { push } = server.sync
  const answer = Promise.withResolvers()
  server.sync.push = (request) => answer.promise.then(() => push(request))
  await tapBubble()
  await pressOnPanel('Save')
  await screen.findByText('Saved 12:07–12:37')
  await advanceTime(TOAST_MS)
  expect(device.store.getState().isBusy).toBe(true)

  answer.resolve()
  await waitFor(() => expect(device.store.getState().isBusy).toBe(false))
})

describe('when a request fails over YouTube', () => {
  const noAnswer = new ApiError(null, 'unreachable', 'No answer')

  async function saveOffline() {
    const app = await watchLecture()
    await act(() => app.network.setOnline(false))
    await tapBubble()
    await pressOnPanel('Save')
    await advanceTime(2 * TOAST_MS)
    return app
  }

  /** On a phone, timers stand still once the overlay is no longer busy. */
  async function passWhileAwake(device, ms) {
    for (let passed = 0; passed < ms && device.store.getState().isBusy; passed += 500) {
      await advanceTime(500)
    }
  }

  test('the clip is still synced within 10 s of the network returning', async () => {
    const { device, network, server } = await saveOffline()
    jest.spyOn(server.sync, 'push').mockRejectedValueOnce(noAnswer)
    await act(() => network.setOnline(true))
    await passWhileAwake(device, 10_000)
    expect(await server.rows('clips')).toHaveLength(1)
  })

  test('React Native rests once the first retry has failed too', async () => {
    const { device, network, server } = await saveOffline()
    jest.spyOn(server.sync, 'push').mockRejectedValue(noAnswer)
    await act(() => network.setOnline(true))
    await passWhileAwake(device, 15_000)
    expect(device.store.getState().isBusy).toBe(false)
  })
})
