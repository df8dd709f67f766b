import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'

const FOUND = { title: 'Tides', channel: 'Ocean Lectures' }
const UNTITLED = { source: 'share', video: { youtubeVideoId: YOUTUBE_ID, title: '', channel: '' } }

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

async function libraryThatLooksUp(lookUpTitle, clips = [UNTITLED]) {
  const library = await testLibrary({ now: () => Date.now() })
  for (const clip of clips) await library.addClip(clip)
  library.missingTitles.start(lookUpTitle)
  onTestFinished(library.missingTitles.stop)
  await library.missingTitles.catchUp()
  return library
}

test('a video is looked up once, however many clips it has', async () => {
  const lookUpTitle = vi.fn().mockResolvedValue(FOUND)
  const typed = { ...UNTITLED, video: { ...UNTITLED.video, title: 'The sea' } }

  await libraryThatLooksUp(lookUpTitle, [UNTITLED, typed])

  expect(lookUpTitle.mock.calls).toEqual([[YOUTUBE_ID]])
})

test('a video whose watch page gave its title is not looked up', async () => {
  const lookUpTitle = vi.fn()

  await libraryThatLooksUp(lookUpTitle, [{ video: { youtubeVideoId: YOUTUBE_ID } }])

  expect(lookUpTitle).not.toHaveBeenCalled()
})

test('a look-up that failed is tried again by itself', async () => {
  const lookUpTitle = vi.fn().mockResolvedValueOnce(null).mockResolvedValue(FOUND)
  const { videos } = await libraryThatLooksUp(lookUpTitle)

  await vi.advanceTimersByTimeAsync(5000)

  expect((await videos.get(YOUTUBE_ID)).title).toBe('Tides')
})

test('a video that never gives a title is asked about seven times in its first day', async () => {
  const lookUpTitle = vi.fn().mockResolvedValue(null)
  await libraryThatLooksUp(lookUpTitle)

  await vi.advanceTimersByTimeAsync(86_400_000)

  expect(lookUpTitle).toHaveBeenCalledTimes(7)
})

test("a corrected link does not wait out the wrong one's failures", async () => {
  const lookUpTitle = async (id) => (id === YOUTUBE_ID ? FOUND : null)
  const { addClip, clips, videos, missingTitles } = await libraryThatLooksUp(lookUpTitle, [])
  const { id } = await addClip({ video: { title: 'Marées' } })
  await clips.setLink(id, { youtubeVideoId: 'Private0001' })
  await missingTitles.catchUp()

  await clips.setLink(id, { youtubeVideoId: YOUTUBE_ID })
  await missingTitles.catchUp()

  expect((await videos.get(YOUTUBE_ID)).title).toBe('Tides')
})
