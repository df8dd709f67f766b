import { knownDuration, ServiceError, videoFactsSchema, type VideoFacts } from '@cuepin/core'
import type { Innertube, Types } from 'youtubei.js'
import { z } from 'zod'
import { tracklistSchema } from './captionTrack.ts'
import { openInnertube } from './innertube.ts'
import type { Send } from './send.ts'

const visitorSchema = z.object({ responseContext: z.object({ visitorData: z.string() }) })

// youtubei.js drops the captcha from a refusal, so we read this answer ourselves.
const playerAnswerSchema = z.object({
  playabilityStatus: z.object({
    status: z.string(),
    reason: z.string().optional(),
    errorScreen: z
      .object({
        playerCaptchaViewModel: z.unknown().optional(),
        playerErrorMessageRenderer: z.object({ subreason: z.unknown().optional() }).optional()
      })
      .optional()
  }),
  videoDetails: z
    .object({
      videoId: z.string(),
      title: z.string().default(''),
      author: z.string().default(''),
      lengthSeconds: z.coerce.number().default(0)
    })
    .optional(),
  microformat: z
    .object({
      playerMicroformatRenderer: z.object({ publishDate: z.string().optional() }).optional()
    })
    .optional(),
  captions: z.object({ playerCaptionsTracklistRenderer: tracklistSchema.optional() }).optional()
})

type PlayerAnswer = z.infer<typeof playerAnswerSchema>

/** The reasons that are about who is asking, where all others are about the video. */
const BLOCKED_REASON = /not a bot|try again later|needs to be reloaded/i

/** YouTube's player endpoint, as one visitor. */
export interface Player {
  ask: (videoId: string, client: Types.InnerTubeClient) => Promise<PlayerAnswer>
}

export function createPlayer(send: Send): Player {
  let innertube: Innertube | undefined
  return {
    ask: async (videoId, client) => {
      innertube ??= await openAsVisitor(send)
      const request = { videoId, client, contentCheckOk: true, racyCheckOk: true }
      const { data } = await innertube.actions.execute('/player', request)
      return playerAnswerSchema.parse(data)
    }
  }
}

/** The player endpoint needs a visitor id that YouTube has issued, so this asks for one. */
async function openAsVisitor(send: Send): Promise<Innertube> {
  // Answers must be in English, since a block can be told from a missing video only by its wording.
  const innertube = await openInnertube(send, 'en')
  const { data } = await innertube.actions.execute('/visitor_id', { client: 'VISIONOS' })
  const { visitorData } = visitorSchema.parse(data).responseContext
  innertube.session.context.client.visitorData = visitorData
  return innertube
}

/** Why the player will not play this video, or null if it will. */
export function refusalIn(answer: PlayerAnswer, videoId: string): ServiceError | null {
  const { videoDetails, playabilityStatus } = answer
  const { status, reason, errorScreen } = playabilityStatus
  if (videoDetails && videoDetails.videoId !== videoId) {
    return new ServiceError('youtube-blocked', 'YouTube answered about another video')
  }
  if (status === 'OK') return null

  const wording = JSON.stringify([reason, errorScreen?.playerErrorMessageRenderer?.subreason])
  const isBlock = Boolean(errorScreen?.playerCaptchaViewModel) || BLOCKED_REASON.test(wording)
  const code = isBlock ? 'youtube-blocked' : 'video-unavailable'
  return new ServiceError(code, `YouTube's player answered ${status}`)
}

/** Asks as the website does. That answer has the upload date, even where it refuses to play. */
export async function fetchFacts(player: Player, youtubeVideoId: string): Promise<VideoFacts> {
  const answer = await player.ask(youtubeVideoId, 'WEB')
  const { videoDetails, microformat } = answer
  if (videoDetails?.videoId !== youtubeVideoId) {
    throw refusalIn(answer, youtubeVideoId) ?? new ServiceError('youtube-failed')
  }

  // The watch page shows the day that a video was published, and a citation follows the page.
  const publishedAt = microformat?.playerMicroformatRenderer?.publishDate
  return videoFactsSchema.parse({
    youtubeVideoId,
    title: videoDetails.title,
    channel: videoDetails.author,
    durationMs: knownDuration(videoDetails.lengthSeconds * 1000),
    uploadedOn: publishedAt?.slice(0, 'YYYY-MM-DD'.length) ?? null
  })
}
