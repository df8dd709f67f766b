import { citeClip, citeVideo, UNKNOWN_VIDEO } from '@cuepin/core'
import { pick } from 'es-toolkit'
import { openDevice } from '../sync/support/device.ts'

export const tides = {
  youtubeVideoId: 'Tides000001',
  title: 'Tides and the Moon',
  channel: 'Ocean Lectures',
  durationMs: 2_710_000,
  uploadedOn: '2024-03-05'
}
export const lava = {
  youtubeVideoId: 'Lava0000001',
  title: 'Lava',
  channel: 'Geology Club',
  durationMs: 968_000,
  uploadedOn: '2020-01-01'
}
export const rain = {
  youtubeVideoId: 'Rain0000001',
  title: 'Rain',
  channel: 'Weather',
  durationMs: 420_000,
  uploadedOn: null
}
/** The channel used the same title again a year later. */
const tidesAgain = {
  ...tides,
  youtubeVideoId: 'Tides000002',
  durationMs: 1_500_000,
  uploadedOn: '2025-03-04'
}
const liveStream = { ...lava, youtubeVideoId: 'Live0000001', durationMs: null }

export const ON_YOUTUBE = [tides, lava, rain, tidesAgain, liveStream]

/** A device that makes the calls which the apps make for each thing that a person does with links. */
export async function openLinkingDevice(api, sqlite?) {
  const device = await openDevice(api, sqlite)
  const { library, network } = device

  async function lookUpTitle(id) {
    const video = ON_YOUTUBE.find(({ youtubeVideoId }) => youtubeVideoId === id)
    return video && network.isOnline() ? pick(video, ['title', 'channel']) : null
  }
  library.missingTitles.start(lookUpTitle)

  function add(source, facts, startMs = 60_000) {
    const clip = { startMs, endMs: startMs + 30_000, note: '', boardId: null }
    return library.clips.add({ ...clip, source, video: { ...UNKNOWN_VIDEO, ...facts } })
  }

  return {
    ...device,
    capture: (video, startMs?) =>
      add('bubble', pick(video, ['title', 'channel', 'durationMs']), startMs),
    clipOnWatchPage: (video) => add('bubble', video),
    addWithLink: async ({ youtubeVideoId }, title = '') =>
      add('manual', { youtubeVideoId, title, ...(await lookUpTitle(youtubeVideoId)) }),
    /** By pasting the link or by sharing it. */
    giveLink: async (clipId, { youtubeVideoId }, options?) => {
      const link = { youtubeVideoId, ...(await lookUpTitle(youtubeVideoId)) }
      return library.clips.setLink(clipId, link, options)
    },
    openWatchPage: library.videos.saveFacts,
    rename: async (clipId, title) =>
      library.videos.correct((await device.clip(clipId)).video.id, { title }),

    goOffline: () => network.setOnline(false),
    reconnect: async () => {
      network.setOnline(true)
      await library.missingTitles.catchUp()
    },

    videoOf: async (clipId) => (await device.clip(clipId)).video,
    /** Chicago's reference adds the upload date and the length to what the plain citation has. */
    cite: async (clipId) => {
      const clip = await device.clip(clipId)
      return [citeClip(clip), citeVideo(clip.video, 'Chicago')]
    }
  }
}
