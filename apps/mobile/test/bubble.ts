import { DOUBLE_TAP_MS } from '@cuepin/features'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { advanceTime } from './controls'
import { openApp } from './openApp'

export const LECTURE = {
  state: 'playing',
  title: 'Entropy, part 2',
  artist: 'Example Lectures',
  positionMs: 730_000,
  durationMs: 2_710_000,
  artworkUri: ''
}

/** Opens the app with the bubble over a lecture that is playing at 12:10. */
export async function watchLecture(options = {}) {
  const app = await openApp(options)
  const device = app.phone.captureDevice
  const play = (changes) =>
    device.store.setState({ playback: changes && { ...LECTURE, ...changes } })
  const leaveApp = () => act(() => device.store.setState({ isAppInFront: false }))
  play({})
  await leaveApp()
  await screen.findByRole('button', { name: 'Capture this moment' })

  return Object.assign(app, {
    device,
    play,
    leaveApp,
    frames: () => device.store.getState().frames,
    rotate: () => act(() => device.store.setState({ screen: { width: 640, height: 360 } })),
    savedClips: async () => (await app.library.clips.page({ sort: 'title' })).clips
  })
}

export const queryBubble = () => screen.queryByRole('button', { name: 'Capture this moment' })

/** By default, long enough after the last tap not to make a double tap. */
export async function tapBubble({ afterMs = DOUBLE_TAP_MS } = {}) {
  await advanceTime(afterMs)
  await act(() => fireGestureHandler(getByGestureTestId('bubble-tap')))
}

export const longPressBubble = () =>
  act(() => fireGestureHandler(getByGestureTestId('bubble-long-press')))

/** The card or the toast, without the app behind it. */
export const panel = () => within(screen.getByTestId('panel'))

export const pressOnPanel = (name) => fireEvent.press(panel().getByRole('button', { name }))

/** Jest lays nothing out, so a test says how large the panel came out. */
export const measurePanel = (width, height) =>
  fireEvent(screen.getByTestId('panel'), 'layout', { nativeEvent: { layout: { width, height } } })
