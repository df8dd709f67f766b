import { ServiceError } from '@cuepin/core'
import { sampleVideos } from '@cuepin/dev/sample/videos'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { createYouTube } from '@cuepin/youtube'
import { pick } from 'es-toolkit'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createTestDevice } from '../../test/testDevice.ts'

const { entropy, cutting, algebra } = sampleVideos
const MINUTE = 60_000
const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

/** A signed-in phone whose real YouTube client talks to the stand-in. */
async function openPhone({ consent = true, youtube = createStandInYouTube(), server } = {}) {
  const load = vi.fn(async () => createYouTube((request) => youtube.send(request)))
  const device = createTestDevice({ youtube: youtube && { load, language: () => 'en' } })
  device.server.summaries = { features: async () => ({ youtube: Boolean(server) }) }
  device.server.youtube = server && createYouTube(server.send)
  const app = await device.signedIn()
  const { library, youtube: access } = app.state().account
  if (consent) await access.setConsent(true)

  /** Saves what the bubble would see of a video, and gives a function that reads the clip. */
  async function capture(video) {
    await pass(1)
    const seen = pick(video, ['title', 'channel', 'durationMs'])
    const id = await library.clips.add({
      video: { ...seen, youtubeVideoId: null, uploadedOn: null },
      startMs: 0,
      endMs: 5000,
      note: '',
      boardId: null,
      source: 'bubble'
    })
    await pass(1)
    return () => library.clips.get(id)
  }

  return { device, network: app.network, library, access, youtube, load, capture }
}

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

describe('after a block, Cuepin', () => {
  async function openBlocked(options) {
    const phone = await openPhone(options)
    phone.youtube.behaviour = 'blocking'
    return { ...phone, readClip: await phone.capture(entropy) }
  }

  test('asks again after pauses of 1, 4 and 16 minutes', async () => {
    const { youtube } = await openBlocked()

    const minutesOfRequests = []
    for (let minute = 1; minute <= 30; minute++) {
      youtube.requests = []
      await pass(MINUTE)
      if (youtube.requests.length > 0) minutesOfRequests.push(minute)
    }

    expect(minutesOfRequests).toEqual([1, 5, 21])
  })

  test('lets the pause grow while searches work and only captions are blocked', async () => {
    const { capture, access, youtube } = await openPhone()
    const { send } = youtube
    youtube.send = async (request) =>
      request.path.includes('/search') ? send(request) : { status: 429, body: '' }
    await capture(entropy)
    await capture(cutting)

    await pass(2 * MINUTE)

    expect((await access.status()).pause.failures).toBe(2)
  })

  test('drops the look-ups that were waiting behind the blocked one', async () => {
    const { capture, access, youtube, readClip } = await openBlocked()
    const readOther = await capture(cutting)
    const clips = [await readClip(), await readOther()]
    youtube.requests = []

    await Promise.all(clips.map(({ video }) => access.lookUpNow(video.id)))

    expect(youtube.requests).toHaveLength(1)
  })

  test('keeps the pause through a new capture, a new network and a restart', async () => {
    const { capture, network, device, youtube } = await openBlocked()

    await capture(cutting)
    network.setOnline(false)
    network.setOnline(true)
    await device.launch()
    await pass(30_000)

    expect(youtube.requests).toHaveLength(1)
  })

  test('finishes the clip once YouTube answers again', async () => {
    const { youtube, readClip } = await openBlocked()
    youtube.behaviour = 'answering'

    await pass(MINUTE)

    expect((await readClip()).spokenWords.text).toBe(entropy.script[0])
  })

  test('leaves a video alone after six tries', async () => {
    const { youtube } = await openBlocked()
    await pass(24 * 60 * MINUTE)
    expect(youtube.requests).toHaveLength(6)
  })

  test('goes on through a server that has YouTube access', async () => {
    const { youtube, readClip } = await openBlocked({ server: createStandInYouTube() })

    expect((await readClip()).spokenWords.text).toBe(entropy.script[0])
    expect(youtube.requests).toHaveLength(1)
  })
})

test('a request that hangs is given up on, and made again later', async () => {
  const { capture, youtube } = await openPhone()
  youtube.behaviour = 'hanging'
  const readClip = await capture(entropy)
  youtube.behaviour = 'answering'

  await pass(2 * MINUTE)

  expect((await readClip()).video.youtubeVideoId).toBe(entropy.youtubeVideoId)
})

test('a video that waited for a YouTube tab is looked up as soon as there is one', async () => {
  const { capture, access, youtube } = await openPhone()
  const { send } = youtube
  youtube.send = () => Promise.reject(new ServiceError('youtube-no-tab'))
  const readClip = await capture(entropy)
  await pass(10_000)

  youtube.send = send
  await access.reconnect()

  expect((await readClip()).video.youtubeVideoId).toBe(entropy.youtubeVideoId)
})
