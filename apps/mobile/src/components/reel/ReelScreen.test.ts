import { addBoard, addClip, addClipsInOrder } from '@test/clips'
import { advanceTime, fill, findButton, press } from '@test/controls'
import { openApp } from '@test/openApp'
import { act, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

const EARLY = { youtubeVideoId: 'Sample00001', startMs: 60_000, endMs: 70_000, note: 'The odds' }
const LATE = { youtubeVideoId: 'Sample00001', startMs: 300_000, endMs: 310_000 }
const OTHER = { youtubeVideoId: 'Sample00003', title: 'J-cuts', startMs: 120_000, endMs: 130_000 }
const REFUSED = { youtubeVideoId: 'Refused0100', title: 'A private video' }
const UNLINKED = { title: 'A capture' }

function openReel(clips, { isOnline = true } = {}) {
  return openApp({
    seed: async (library, { network }) => {
      const boardId = await addBoard(library, 'Thesis')
      for (const clip of clips) await addClip(library, { ...clip, boardId })
      await addClip(library, { youtubeVideoId: 'Sample00006', title: 'Sourdough', startMs: 0 })
      network.setOnline(isOnline)
      return `/reel?boardId=${boardId}`
    }
  })
}

const findPlayingAtMinute = (minute) => screen.findByText(new RegExp(`Playing at ${minute}:0`))
const playToClipEnd = () => advanceTime(10_000)

test("plays a board's clips through, in the board's order", async () => {
  await openReel([EARLY, OTHER, LATE])
  for (const minute of [1, 2, 5]) {
    expect(await findPlayingAtMinute(minute)).toBeVisible()
    await playToClipEnd()
  }
  expect(await screen.findByText('That was the last clip')).toBeVisible()
})

test('plays the clips that a search finds', async () => {
  await openApp({
    route: '/reel?search=cuts',
    seed: (library) => Promise.all([addClip(library, EARLY), addClip(library, OTHER)])
  })
  expect(await findPlayingAtMinute(2)).toBeVisible()
  expect(screen.getByText('1 of 1')).toBeVisible()
})

test('shows the note of the clip that is playing', async () => {
  await openReel([EARLY])
  expect(await screen.findByText('The odds')).toBeVisible()
})

test('Next plays the next clip', async () => {
  await openReel([EARLY, LATE])
  await findPlayingAtMinute(1)
  await press('Next')
  expect(await findPlayingAtMinute(5)).toBeVisible()
})

test('Previous plays the clip before', async () => {
  await openReel([EARLY, LATE])
  await findPlayingAtMinute(1)
  await press('Next')
  await findPlayingAtMinute(5)
  await press('Previous')
  expect(await findPlayingAtMinute(1)).toBeVisible()
})

test('jumps to a clip that is up next', async () => {
  await openReel([EARLY, LATE, OTHER])
  await press(/J-cuts/)
  expect(await findPlayingAtMinute(2)).toBeVisible()
})

test('repeats even a single clip', async () => {
  const { user } = await openReel([EARLY])
  await findPlayingAtMinute(1)
  await user.press(screen.getByRole('switch', { name: 'Repeat' }))
  await playToClipEnd()
  expect(await findPlayingAtMinute(1)).toBeVisible()
})

test('skips the clips that cannot play, with the reasons', async () => {
  await openReel([UNLINKED, REFUSED, OTHER])
  expect(await findPlayingAtMinute(2)).toBeVisible()
  expect(await screen.findByText('Its link is missing')).toBeVisible()
  expect(await screen.findByText('This video is private or has been removed')).toBeVisible()
})

test('leaves out every clip with no link before it starts', async () => {
  await openReel([EARLY, { title: 'Zebras' }, { title: 'Zeolites' }])
  expect(await screen.findByText('1 of 1 · 2 skipped')).toBeVisible()
})

test('plays a clip that was linked meanwhile when it starts again', async () => {
  const { library } = await openReel([UNLINKED])
  await screen.findByText('Nothing here can play')
  const [id] = await library.clips.ids({ hasLink: false })
  await act(() => library.clips.setLink(id, { youtubeVideoId: 'Sample00001' }))
  await press('Try again')
  expect(await findPlayingAtMinute(1)).toBeVisible()
})

test('stops when nothing can play', async () => {
  await openReel([UNLINKED, REFUSED])
  expect(await screen.findByText('Nothing here can play')).toBeVisible()
  expect(await screen.findByText('2 clips skipped')).toBeVisible()
})

test('waits for the network instead of skipping every clip', async () => {
  const { network } = await openReel([EARLY, LATE], { isOnline: false })
  expect(await screen.findByText('You are offline')).toBeVisible()
  await act(() => network.setOnline(true))
  expect(await findPlayingAtMinute(1)).toBeVisible()
})

test('says so when the board has no clips', async () => {
  await openReel([])
  expect(await screen.findByText('No clips to play')).toBeVisible()
})

test('plays a search in the order that the Library shows', async () => {
  await openApp({ seed: (library) => addClipsInOrder(library, [EARLY, LATE]) })
  await fill('Search clips', 'entropy')
  await press('Play all')
  expect(await findPlayingAtMinute(5)).toBeVisible()
})

test('lists every skipped clip', async () => {
  await openReel([EARLY, ...Array(13).fill(UNLINKED)])
  expect(await screen.findAllByText('Its link is missing')).toHaveLength(13)
})

test('stays paused after Edit and Back', async () => {
  await openReel([EARLY, LATE])
  await findPlayingAtMinute(1)
  await press('Edit this clip')
  await press('Back')
  await playToClipEnd()

  expect(await findButton('Play')).toBeVisible()
  expect(screen.getByText('1 of 2')).toBeVisible()
})

describe('in landscape', () => {
  const upright = Dimensions.get('window')
  afterEach(() => act(() => Dimensions.set({ window: upright })))

  test('the video has the screen, and plays on', async () => {
    await openReel([EARLY, LATE])
    await findPlayingAtMinute(1)
    await act(() => Dimensions.set({ window: { ...upright, width: 800, height: 360 } }))

    expect(screen.queryByText('Up next')).toBeNull()
    expect(await findPlayingAtMinute(1)).toBeVisible()
  })
})
