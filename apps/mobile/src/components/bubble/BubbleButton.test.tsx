import { formatRange } from '@cuepin/core'
import { UNDO_MS } from '@cuepin/library'
import {
  LECTURE,
  longPressBubble,
  panel,
  pressOnPanel,
  tapBubble,
  watchLecture
} from '@test/bubble'
import { advanceTime } from '@test/controls'
import { act, screen } from '@testing-library/react-native'
import { getAnimatedStyle } from 'react-native-reanimated'
import { TOAST_MS } from '@/capture/toasts'

describe('a tap', () => {
  test("at 12:10 shows a card with 12:07–12:37 and the video's title", async () => {
    await watchLecture()
    await tapBubble()
    expect(panel().getByText('12:07–12:37')).toBeVisible()
    expect(panel().getByText('Entropy, part 2')).toBeVisible()
  })

  test('and Save put the clip in the Library', async () => {
    await watchLecture()
    await tapBubble()
    await pressOnPanel('Save')
    await screen.findByText('Saved 12:07–12:37')
    expect(await screen.findByRole('button', { name: /Entropy, part 2/ })).toBeVisible()
  })

  test('and Save leave YouTube in front, so that the video plays on', async () => {
    const { device } = await watchLecture()
    await tapBubble()
    await pressOnPanel('Save')
    await screen.findByText('Saved 12:07–12:37')
    expect(device.store.getState().isAppInFront).toBe(false)
  })

  test('captures a paused video too', async () => {
    const { play } = await watchLecture()
    play({ state: 'paused' })
    await tapBubble()
    expect(panel().getByText('12:07–12:37')).toBeVisible()
  })

  test('captures a live stream, which has no duration', async () => {
    const { play } = await watchLecture()
    play({ positionMs: 0, durationMs: 0 })
    await tapBubble()
    expect(panel().getByText('0:00–0:30')).toBeVisible()
  })

  describe.each([
    ['nothing is playing', null],
    ['the video is stopped', { state: 'stopped' }],
    ['the position is unknown', { positionMs: -1 }]
  ])('when %s', (_, playback) => {
    beforeEach(async () => {
      const { play } = await watchLecture()
      play(playback)
      await tapBubble()
    })

    test('asks for a video', () => {
      expect(panel().getByText('Play a video in YouTube first')).toBeVisible()
    })

    test('makes no moment', async () => {
      await advanceTime(TOAST_MS)
      expect(screen.queryByTestId('panel')).toBeNull()
    })
  })

  test('shakes the bubble when nothing is playing', async () => {
    const { play } = await watchLecture()
    play(null)
    await tapBubble()
    await advanceTime(50)
    const { transform } = getAnimatedStyle(screen.getByTestId('bubble-circle'))
    expect(transform[0].translateX).toBeLessThan(0)
  })

  test('opens Setup when notification access is missing', async () => {
    const { device } = await watchLecture()
    device.setPermissions({ notificationAccess: false })
    await tapBubble()
    expect(await screen.findByText('Notification access')).toBeVisible()
  })

  test('twice, 120 ms apart, keeps one moment', async () => {
    const { savedClips } = await watchLecture()
    await tapBubble()
    await tapBubble({ afterMs: 120 })
    await pressOnPanel('Save')
    await screen.findByText('Saved 12:07–12:37')
    expect(await savedClips()).toHaveLength(1)
  })

  test('five times in a row keeps five moments', async () => {
    const { play, savedClips } = await watchLecture()
    for (const minute of [1, 2, 3, 4, 5]) {
      play({ positionMs: minute * 60_000 + 3000 })
      await tapBubble()
    }
    await pressOnPanel('Save')
    await screen.findByText('Saved 5:00–5:30')
    expect((await savedClips()).map(({ startMs }) => startMs / 60_000)).toEqual([1, 2, 3, 4, 5])
  })

  test('follows a change of the length and pre-roll', async () => {
    const { library } = await watchLecture()
    await act(() => library.settings.edit({ preRollSec: 10, defaultLengthSec: 60 }))
    await tapBubble()
    expect(panel().getByText('12:00–13:00')).toBeVisible()
  })
})

describe('with Save on tap', () => {
  const flags = { saveOnTap: true }

  test('one tap saves the clip', async () => {
    const { savedClips } = await watchLecture({ flags })
    await tapBubble()
    await screen.findByText('Saved 12:07–12:37')
    await advanceTime(UNDO_MS)
    expect((await savedClips()).map(formatRange)).toEqual(['12:07–12:37'])
  })

  test('nothing stays over the video once Undo has expired', async () => {
    await watchLecture({ flags })
    await tapBubble()
    await screen.findByText('Saved 12:07–12:37')
    await advanceTime(UNDO_MS)
    expect(screen.queryByTestId('panel')).toBeNull()
  })

  test('a double tap saves one clip', async () => {
    const { savedClips } = await watchLecture({ flags })
    await tapBubble()
    await tapBubble({ afterMs: 120 })
    await advanceTime(UNDO_MS)
    expect(await savedClips()).toHaveLength(1)
  })

  test('the toast names the board that was last chosen on a card', async () => {
    const app = await watchLecture({
      seed: ({ boards }) => boards.add({ name: 'Thesis', color: '#38bdf8' })
    })
    await tapBubble()
    await pressOnPanel('Thesis')
    await pressOnPanel('Discard')
    await act(() => app.flags.setState(flags))
    await tapBubble()
    expect(await screen.findByText('Saved 12:07–12:37 to Thesis')).toBeVisible()
  })

  test('Undo removes only the last clip', async () => {
    const { play, savedClips } = await watchLecture({ flags })
    await tapBubble()
    play({ positionMs: 903_000 })
    await tapBubble()
    await screen.findByText('Saved 15:00–15:30')
    await pressOnPanel('Undo')
    await screen.findByText('Clip removed')
    expect((await savedClips()).map(formatRange)).toEqual(['12:07–12:37'])
  })
})

describe('a long press', () => {
  test('saves the moment and opens it in the editor', async () => {
    const { savedClips } = await watchLecture()
    await longPressBubble()
    const [clip] = await savedClips()
    expect(formatRange(clip)).toBe('12:07–12:37')
    expect(await screen.findByDisplayValue('12:07')).toBeVisible()
  })

  test('leaves no toast over the editor', async () => {
    await watchLecture()
    await longPressBubble()
    await screen.findByDisplayValue('12:07')
    await advanceTime(TOAST_MS)
    expect(screen.queryByTestId('panel')).toBeNull()
  })

  test('takes an open moment to the editor, and makes no second clip', async () => {
    const { savedClips } = await watchLecture()
    await tapBubble()
    await pressOnPanel('End 5 seconds later')
    await longPressBubble()
    expect(await screen.findByDisplayValue('12:42')).toBeVisible()
    expect(await savedClips()).toHaveLength(1)
  })
})

describe('a long press on a phone that keeps Cuepin from opening', () => {
  async function longPressIgnoredByPhone() {
    const app = await watchLecture()
    app.device.openApp = jest.fn()
    await longPressBubble()
    await screen.findByText('Saved 12:07–12:37')
    await advanceTime(TOAST_MS)
    return app
  }

  test('says that the clip is saved, and then why nothing opened', async () => {
    await longPressIgnoredByPhone()
    expect(panel().getByText(/^This phone kept Cuepin from opening/)).toBeVisible()
  })

  test('tries the same clip again when it is repeated', async () => {
    const { device, savedClips } = await longPressIgnoredByPhone()
    await longPressBubble()
    const routes = (await savedClips()).map(({ id }) => `/clip/${id}`)
    expect(device.openApp.mock.calls).toEqual([routes, routes])
  })
})

test('with other players on, a clip from NewPipe arrives linked', async () => {
  const { device, savedClips } = await watchLecture({ flags: { otherPlayers: true } })
  const artworkUri = 'https://i.ytimg.com/vi/Sample00001/hqdefault.jpg'
  const otherPlayback = { 'org.schabi.newpipe': { ...LECTURE, artworkUri } }
  device.store.setState({ playback: null, otherPlayback })
  await tapBubble()
  await pressOnPanel('Save')
  await screen.findByText('Saved 12:07–12:37')
  expect(await savedClips()).toMatchObject([{ video: { youtubeVideoId: 'Sample00001' } }])
})
