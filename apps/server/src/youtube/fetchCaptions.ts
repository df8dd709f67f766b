import type { Innertube, YTNodes } from 'youtubei.js'
import { z } from 'zod'
import { ServiceError } from '../serviceError.ts'
import { parseCues } from './parseCues.ts'
import type { Cue } from './youtube.ts'

type Tracklist = YTNodes.PlayerCaptionsTracklist
type Track = NonNullable<Tracklist['caption_tracks']>[number]

/** What youtubei.js throws for a video that does not exist. */
const unknownVideoSchema = z.object({ info: z.object({ status: z.literal('ERROR') }) })

/** The reasons that are about the server's address, where all others are about the video. */
const BLOCKED_REASON = /not a bot|try again later/i

export async function fetchCaptions(innertube: Innertube, videoId: string): Promise<Cue[]> {
  const tracklist = await fetchTracklist(innertube, videoId)
  const track = tracklist && chooseTrack(tracklist)
  if (!track) throw new ServiceError('no-captions')

  const url = new URL(track.base_url)
  url.searchParams.set('fmt', 'json3')
  const answer = await innertube.session.http.fetch_function(url)
  return parseCues(await answer.json())
}

async function fetchTracklist(
  innertube: Innertube,
  videoId: string
): Promise<Tracklist | undefined> {
  // The caption addresses that the website is given work only with a token that a browser makes.
  const info = await innertube
    .getBasicInfo(videoId, { client: 'ANDROID' })
    .catch((error: unknown) => {
      throw unknownVideoSchema.safeParse(error).success
        ? new ServiceError('video-unavailable')
        : error
    })

  const playability = info.playability_status
  if (!playability) throw new ServiceError('youtube-failed', 'The answer held no video')
  if (playability.status === 'OK') return info.captions
  const code = BLOCKED_REASON.test(playability.reason) ? 'youtube-blocked' : 'video-unavailable'
  throw new ServiceError(code, `YouTube's player answered ${playability.status}`)
}

/** Prefers the video's own language, and a written track to an automatic one. */
function chooseTrack(tracklist: Tracklist): Track | undefined {
  const tracks = tracklist.caption_tracks ?? []
  const audio = tracklist.audio_tracks?.[tracklist.default_audio_track_index ?? 0]
  const automatic = tracks.filter(({ kind }) => kind === 'asr')
  const written = tracks.filter(({ kind }) => kind === undefined)

  // A dubbed video names its sound's language. In any other, the automatic track gives it away.
  const spoken = languageOf(audio?.audio_track_id ?? automatic[0]?.language_code)
  const isSpoken = (track: Track): boolean => languageOf(track.language_code) === spoken
  const fallback = tracks[audio?.default_caption_track_index ?? 0]
  return written.find(isSpoken) ?? automatic.find(isSpoken) ?? fallback
}

/** "en" of a language code such as "en-GB", or of a sound track's id such as "en-US.4". */
function languageOf(code: string | undefined): string | undefined {
  return code?.split(/[-.]/)[0]
}
