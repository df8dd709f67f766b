import { describe, expect, test } from 'vitest'
import { testLibrary, testServer, tides, YOUTUBE_ID } from '../../test/testLibrary.ts'

const watchPage = { ...tides, youtubeVideoId: YOUTUBE_ID }

async function libraryWithCapture(video = {}) {
  const library = await testLibrary()
  const clip = await library.addClip({ video })
  return { ...library, clip, shown: async () => (await library.clips.get(clip.id)).video }
}

describe('a watch page', () => {
  test('links a capture with its title, channel and length, as found by Cuepin', async () => {
    const { videos, shown } = await libraryWithCapture()
    await videos.saveFacts(watchPage)

    expect(await shown()).toMatchObject({ youtubeVideoId: YOUTUBE_ID, isLinkAutomatic: true })
  })

  test('links a capture although its own title has odd spaces', async () => {
    const { videos, shown } = await libraryWithCapture({ title: 'Neap tides' })
    await videos.saveFacts({ ...watchPage, title: 'Neap  tides' })

    expect((await shown()).youtubeVideoId).toBe(YOUTUBE_ID)
  })

  test.each([
    ['another length', 900_000, 600_000],
    ['no length', null, 600_000],
    ['a length, from a live stream', 600_000, null],
    ['no length, from a live stream', null, null]
  ])('does not link a capture with %s', async (_case, seenMs, pageMs) => {
    const { videos, shown } = await libraryWithCapture({ durationMs: seenMs })
    await videos.saveFacts({ ...watchPage, durationMs: pageMs })

    expect((await shown()).youtubeVideoId).toBeNull()
  })

  test('does not give back a link that the person removed', async () => {
    const { videos, clips, clip, shown } = await libraryWithCapture()
    await videos.saveFacts(watchPage)
    await clips.setLink(clip.id, null)

    await videos.saveFacts(watchPage)

    expect((await shown()).youtubeVideoId).toBeNull()
  })
})

test("a looked-up title and a player's length together link a capture", async () => {
  const { addClip, videos, shown } = await libraryWithCapture()
  await addClip({ video: { youtubeVideoId: YOUTUBE_ID }, source: 'manual' })
  await videos.saveFacts({ ...watchPage, durationMs: null })

  await videos.saveFacts({ youtubeVideoId: YOUTUBE_ID, durationMs: tides.durationMs })

  expect((await shown()).youtubeVideoId).toBe(YOUTUBE_ID)
})

test('a link that was found does not replace one that the person gave meanwhile', async () => {
  const { videos, clips, clip, shown } = await libraryWithCapture()
  await clips.setLink(clip.id, { youtubeVideoId: 'Other000001' })

  await videos.linkAutomatically(clip.video.id, watchPage)

  expect(await shown()).toMatchObject({ youtubeVideoId: 'Other000001', isLinkAutomatic: false })
})

test('a capture that fits two known videos takes neither link', async () => {
  const { addClip } = await testLibrary()
  await addClip({ video: { youtubeVideoId: YOUTUBE_ID } })
  await addClip({ video: { youtubeVideoId: 'Other000001' } })

  expect((await addClip()).video.youtubeVideoId).toBeNull()
})

describe('on two devices,', () => {
  async function twoDevices() {
    const api = testServer()
    return { phone: await testLibrary({ api }), desktop: await testLibrary({ api }) }
  }

  test('a capture is linked once a pull brings the facts that fit it', async () => {
    const { phone, desktop } = await twoDevices()
    const { id } = await phone.addClip()
    await desktop.addClip({ video: watchPage })

    for (const device of [desktop, phone, desktop]) await device.sync.run()

    expect((await desktop.clips.get(id)).video.youtubeVideoId).toBe(YOUTUBE_ID)
  })

  test("a person's link beats one that Cuepin found later", async () => {
    const { phone, desktop } = await twoDevices()
    const { id } = await phone.addClip()
    for (const device of [phone, desktop]) await device.sync.run()
    await phone.clips.setLink(id, { youtubeVideoId: 'Other000001' })
    await desktop.videos.saveFacts(watchPage)

    for (const device of [phone, desktop]) await device.sync.run()

    expect((await desktop.clips.get(id)).video.youtubeVideoId).toBe('Other000001')
  })
})
