import { watchLecture } from '@test/bubble'
import { advanceTime } from '@test/controls'
import { restartApp } from '@test/openApp'
import { act, waitFor } from '@testing-library/react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

describe('a drag', () => {
  async function dragBy(x, y) {
    const drag = createGestureController('bubble-drag')
    await act(() => {
      drag.begin({ absoluteX: 330, absoluteY: 260 })
      drag.activate({ absoluteX: 330, absoluteY: 260 })
      drag.update({ absoluteX: 330 + x, absoluteY: 260 + y })
    })
    return { letGo: () => act(() => drag.end()) }
  }

  test('moves the window with the finger', async () => {
    const { frames } = await watchLecture()
    const { x } = frames().bubble
    await dragBy(-100, 0)
    await waitFor(() => expect(frames().bubble.x).toBe(x - 100))
  })

  test('ends with the bubble at the nearer edge', async () => {
    const { frames } = await watchLecture()
    const { letGo } = await dragBy(-200, -1000)
    await letGo()
    await waitFor(() => expect(frames().bubble).toMatchObject({ x: 0, y: 0 }))
  })

  test('is remembered after a restart', async () => {
    const app = await watchLecture()
    const { letGo } = await dragBy(-200, -1000)
    await letGo()
    await advanceTime(0)
    await act(() => app.device.android.stopService())
    await restartApp(app)
    await waitFor(() => expect(app.frames().bubble).toMatchObject({ x: 0, y: 0 }))
  })
})

test('the bubble keeps to its edge after a rotation', async () => {
  const { frames, rotate } = await watchLecture()
  await rotate()
  await waitFor(() => expect(frames().bubble.x + frames().bubble.width).toBe(640))
})

test('the bubble takes the size that is chosen in Settings', async () => {
  const { frames, library } = await watchLecture()
  const { width } = frames().bubble
  await act(() => library.settings.edit({ bubbleSize: 'large' }))
  await waitFor(() => expect(frames().bubble.width).toBeGreaterThan(width))
})
