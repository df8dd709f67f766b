import { ServiceError } from '@cuepin/core'
import { sampleVideos } from '@cuepin/dev/sample/videos'
import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { MINUTE, openPhone, pass } from '../../test/testPhone.ts'

const { entropy, cutting } = sampleVideos

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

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
