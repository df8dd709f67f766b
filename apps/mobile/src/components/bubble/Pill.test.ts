import { formatRange } from '@cuepin/core'
import { measurePanel, panel, pressOnPanel, tapBubble, watchLecture } from '@test/bubble'
import { advanceTime } from '@test/controls'
import { act, screen } from '@testing-library/react-native'
import { FOLD_AFTER_MS } from '@/capture/card'

const UNFOLD = /^Unfold the card/
const queryPill = () => screen.queryByRole('button', { name: UNFOLD })

async function openCard() {
  const app = await watchLecture()
  await tapBubble()
  return app
}

async function openPill() {
  const app = await openCard()
  await pressOnPanel('Fold the card')
  return app
}

describe('the card', () => {
  test('folds at a touch, to a pill with its range', async () => {
    await openPill()
    expect(queryPill()).toHaveTextContent('12:07–12:37')
    expect(screen.queryByLabelText('Note')).toBeNull()
  })

  test('folds when it is left alone', async () => {
    await openCard()
    await advanceTime(FOLD_AFTER_MS)
    expect(queryPill()).toBeVisible()
  })

  test('stays open while it is in use', async () => {
    await openCard()
    await advanceTime(FOLD_AFTER_MS - 1000)
    await pressOnPanel('End 5 seconds later')
    await advanceTime(FOLD_AFTER_MS - 1000)
    expect(queryPill()).toBeNull()
  })

  test('stays open during a pause in typing', async () => {
    const { user } = await openCard()
    await user.type(panel().getByLabelText('Note'), 'Half a thou', { skipBlur: true })
    await advanceTime(2 * FOLD_AFTER_MS)
    expect(queryPill()).toBeNull()
  })

  test('folds once the typing is over', async () => {
    const { user } = await openCard()
    await user.type(panel().getByLabelText('Note'), 'The key idea', { submitEditing: true })
    await advanceTime(FOLD_AFTER_MS)
    expect(queryPill()).toBeVisible()
  })

  test('stays open under a screen reader', async () => {
    const { device } = await openCard()
    await act(() => device.isScreenReaderOn.setState(true))
    await advanceTime(2 * FOLD_AFTER_MS)
    expect(queryPill()).toBeNull()
  })

  test('folds when Cuepin comes to the front', async () => {
    const { phone } = await openCard()
    await act(phone.returnToApp)
    expect(queryPill()).toBeVisible()
  })
})

describe('the pill', () => {
  test('has a window of its own size, beside the bubble', async () => {
    const { frames } = await openPill()
    await measurePanel(228, 50)
    expect(frames().panel).toMatchObject({ width: 228, height: 50, x: frames().bubble.x - 228 })
  })

  test('lets React Native rest', async () => {
    const { device } = await openPill()
    expect(device.store.getState().isBusy).toBe(false)
  })

  test('unfolds at a tap', async () => {
    await openPill()
    await pressOnPanel(UNFOLD)
    expect(panel().getByLabelText('Note')).toBeVisible()
  })

  test('stays folded after End here', async () => {
    const { play } = await openPill()
    play({ positionMs: 850_000 })
    await pressOnPanel('End here')
    expect(queryPill()).toHaveTextContent('12:07–14:10')
  })

  test('saves the clip', async () => {
    const { savedClips } = await openPill()
    await pressOnPanel('Save')
    await screen.findByText('Saved 12:07–12:37')
    expect((await savedClips()).map(formatRange)).toEqual(['12:07–12:37'])
  })

  test('unfolds to say why End here did nothing', async () => {
    const { play } = await openPill()
    play(null)
    await pressOnPanel('End here')
    expect(panel().getByText('This video is no longer playing')).toBeVisible()
  })

  test('unfolds to say why a tap on the bubble did nothing', async () => {
    const { play } = await openPill()
    play(null)
    await tapBubble()
    expect(panel().getByText('Play a video in YouTube first')).toBeVisible()
  })

  test('gives way to a whole card for the next moment', async () => {
    const { play } = await openPill()
    play({ positionMs: 903_000 })
    await tapBubble()
    expect(panel().getByRole('heading', { name: '15:00–15:30' })).toBeVisible()
  })
})
