import { sampleVideos } from '@cuepin/dev/sample/videos'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { pick } from 'es-toolkit'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { MINUTE, openPhone, pass } from '../../test/testPhone.ts'

const { entropy, cutting, algebra } = sampleVideos

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('a capture', () => {
  test('gets its link, words and upload date by itself', async () => {
    const { capture } = await openPhone()
    const readClip = await capture(entropy)

    expect(await readClip()).toMatchObject({
      video: pick(entropy, ['youtubeVideoId', 'uploadedOn']),
      spokenWords: { text: entropy.script[0] }
    })
  })

  test('that was made offline gets them when the network returns', async () => {
    const { capture, network } = await openPhone()
    network.setOnline(false)
    const readClip = await capture(entropy)

    network.setOnline(true)
    await pass(1)

    expect((await readClip()).spokenWords.text).toBe(entropy.script[0])
  })
})

describe('a capture that two videos fit', () => {
  async function captureOneOfTwins() {
    const twin = { ...entropy, youtubeVideoId: 'Sample00099' }
    const { capture, library } = await openPhone({ youtube: createStandInYouTube([entropy, twin]) })
    const readClip = await capture(entropy)
    return { library, video: (await readClip()).video }
  }

  test('stays unlinked', async () => {
    const { video } = await captureOneOfTwins()
    expect(video.youtubeVideoId).toBeNull()
  })

  test('keeps the matches for Find links', async () => {
    const { library, video } = await captureOneOfTwins()
    expect((await library.youtubeLookups.get(video.id)).matches).toHaveLength(4)
  })
})

describe('consent', () => {
  test('that is missing leaves the YouTube code unloaded', async () => {
    const { capture, load } = await openPhone({ consent: false })
    await capture(entropy)
    await pass(MINUTE)
    expect(load).not.toHaveBeenCalled()
  })

  test('that is withdrawn during a search stops the captions from being fetched', async () => {
    const { capture, access, youtube } = await openPhone()
    const { send } = youtube
    youtube.send = (request) => access.setConsent(false).then(() => send(request))

    await capture(entropy)
    await pass(MINUTE)

    expect(youtube.requests).toEqual(['search'])
  })

  test('that is withdrawn before a block keeps the server from being asked', async () => {
    const server = createStandInYouTube()
    const { capture, access, youtube } = await openPhone({ server })
    youtube.send = async () => {
      await access.setConsent(false)
      return { status: 429, body: '' }
    }

    await capture(entropy)

    expect(server.requests).toEqual([])
  })

  test('cannot be given in a build without the feature', async () => {
    const { access } = await openPhone({ youtube: null })
    expect((await access.status()).consent).toBe('leftOut')
  })
})

describe('to spare YouTube, Cuepin', () => {
  test('asks once for each video, however many clips it has', async () => {
    const { capture, youtube } = await openPhone()
    await capture(entropy)
    await capture(entropy)
    await pass(MINUTE)

    expect(youtube.requests).toEqual(['search', 'visitor_id', 'player', 'timedtext', 'player'])
  })

  test('does not ask again after a restart for a video with no captions', async () => {
    const { capture, device, youtube } = await openPhone()
    await capture(algebra)
    youtube.requests = []

    await device.launch()
    await pass(MINUTE)

    expect(youtube.requests).toEqual([])
  })

  async function aSecondAfterConsent() {
    const { capture, access } = await openPhone({ consent: false })
    const [readOlder, readNewer] = [await capture(entropy), await capture(cutting)]
    await access.setConsent(true)
    await pass(1000)
    return { older: await readOlder(), newer: await readNewer() }
  }

  test('starts with the newest clip', async () => {
    const { newer } = await aSecondAfterConsent()
    expect(newer.spokenWords.text).toBe(cutting.script[0])
  })

  test('rests before the next video', async () => {
    const { older } = await aSecondAfterConsent()
    expect(older.video.youtubeVideoId).toBeNull()
  })

  test('has one request out at a time', async () => {
    const { capture, access, youtube } = await openPhone()
    youtube.behaviour = 'hanging'
    await capture(entropy)
    const readClip = await capture(cutting)
    const { video } = await readClip()

    void access.lookUpNow(video.id)
    await pass(10_000)

    expect(youtube.requests).toHaveLength(1)
  })
})
