import { describe, expect, test } from 'vitest'
import { testLibrary, YOUTUBE_ID } from '../../test/testLibrary.ts'

test('a first link serves every clip of the video', async () => {
  const { addClip, clips } = await testLibrary()
  const [first, second] = [await addClip(), await addClip()]
  await clips.setLink(first.id, { youtubeVideoId: YOUTUBE_ID })

  expect((await clips.get(second.id)).video).toMatchObject({
    youtubeVideoId: YOUTUBE_ID,
    title: 'Tides'
  })
})

test('a changed link moves only the one clip', async () => {
  const { addClip, clips } = await testLibrary()
  const video = { youtubeVideoId: YOUTUBE_ID }
  const [moved, left] = [await addClip({ video }), await addClip({ video })]
  await clips.setLink(moved.id, { youtubeVideoId: 'Other000001' }, { onlyThisClip: true })

  expect(await clips.ids({ youtubeVideoId: YOUTUBE_ID })).toEqual([left.id])
  expect(await clips.ids({ youtubeVideoId: 'Other000001' })).toEqual([moved.id])
})

describe('once a wrong link is replaced,', () => {
  async function correctedLibrary() {
    const library = await testLibrary()
    const { addClip, clips, sync } = library
    const wrong = { youtubeVideoId: 'Other000001', uploadedOn: '2020-01-01' }
    const clip = await addClip({ note: 'first' })
    await addClip({ note: 'second' })
    const bystander = await addClip({ video: wrong, note: 'of the other video' })
    await clips.setLink(clip.id, wrong)
    await sync.run()

    await clips.setLink(clip.id, { youtubeVideoId: YOUTUBE_ID })
    await sync.run()
    return { ...library, clip, bystander }
  }

  test('every clip that got it has the right one', async () => {
    const { notesOf } = await correctedLibrary()
    expect(await notesOf({ youtubeVideoId: YOUTUBE_ID })).toEqual(['second', 'first'])
  })

  test('the other video is left with its own clips', async () => {
    const { notesOf, bystander } = await correctedLibrary()
    expect(await notesOf({ videoId: bystander.videoId })).toEqual(['of the other video'])
  })

  test("the other video's upload date is gone, and sync does not bring it back", async () => {
    const { clips, clip } = await correctedLibrary()
    expect((await clips.get(clip.id)).video.uploadedOn).toBeNull()
  })
})
