import { ServiceError, type TranscriptLine } from '@cuepin/core'
import type { Types } from 'youtubei.js'
import { chooseTrack, readTrack } from './captionTrack.ts'
import { bodyOfAnswer, pathOf } from './innertube.ts'
import { refusalIn, type Player } from './player.ts'
import { YOUTUBE_ORIGIN, type Send } from './send.ts'

type Attempt = { lines: TranscriptLine[] } | { refusal: ServiceError }

/**
 * Asks as two of YouTube's apps in turn, since the website's caption addresses need a token that
 * only its player makes. The first is the one that NewPipe and yt-dlp use.
 */
export async function fetchCaptions(
  send: Send,
  player: Player,
  videoId: string
): Promise<TranscriptLine[]> {
  /** Gives the refusals that another app may not meet, and throws all other failures. */
  async function askAs(client: Types.InnerTubeClient): Promise<Attempt> {
    const answer = await player.ask(videoId, client)
    const refusal = refusalIn(answer, videoId)
    if (refusal) return { refusal }

    const track = chooseTrack(answer.captions?.playerCaptionsTracklistRenderer)
    if (!track) throw new ServiceError('no-captions')
    const url = new URL(track.baseUrl, YOUTUBE_ORIGIN)
    url.searchParams.set('fmt', 'json3')
    const json = await bodyOfAnswer(send, { path: pathOf(url), method: 'GET', headers: {} })
    if (json === '') return { refusal: new ServiceError('youtube-blocked', 'The track was empty') }

    const lines = await readTrack(json)
    if (lines.length === 0) throw new ServiceError('no-captions')
    return { lines }
  }

  const first = await askAs('VISIONOS')
  if ('lines' in first) return first.lines
  const second = await askAs('IOS')
  if ('lines' in second) return second.lines
  throw first.refusal
}
