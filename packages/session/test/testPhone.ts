import { createStandInYouTube } from '@cuepin/dev/youtube/standInYouTube'
import { createYouTube } from '@cuepin/youtube'
import { pick } from 'es-toolkit'
import { vi } from 'vitest'
import { createTestDevice } from './testDevice.ts'

export const MINUTE = 60_000
export const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

/** A signed-in phone whose real YouTube client talks to the stand-in. It needs fake timers. */
export async function openPhone({ consent = true, youtube = createStandInYouTube(), server } = {}) {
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
