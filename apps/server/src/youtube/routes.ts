import {
  captionsSchema,
  ServiceError,
  videoFactsSchema,
  videoMatchesSchema,
  videoSearchSchema,
  youtubeVideoIdSchema,
  type YouTube
} from '@cuepin/core'
import { z } from 'zod'
import { hashOf } from '../secrets.ts'
import type { Database } from '../database/database.ts'
import { addHit } from '../database/rateLimits.ts'
import { route, type Route } from '../http/route.ts'

export const LOOK_UPS_PER_HOUR = 100
const HOUR_MS = 3_600_000

const linkedVideoSchema = z.object({ youtubeVideoId: youtubeVideoIdSchema })
const languageSchema = z.string().regex(/^[a-z]{2,3}(-\w{1,8}){0,8}$/)

const refusals = { 429: "The hour's look-ups are used up", 503: 'The server cannot ask YouTube' }

/** One more way for a device to ask YouTube. The server keeps nothing of the answers. */
export function youtubeRoutes(db: Database, youtube: YouTube | null): Route[] {
  /** Counts one look-up for the user, from whichever of their devices. */
  async function youtubeFor(userId: string): Promise<YouTube> {
    if (!youtube) throw new ServiceError('youtube-off')
    const { totalHits } = await addHit(db, { rule: 'youtube', subject: hashOf(userId) }, HOUR_MS)
    if (totalHits > LOOK_UPS_PER_HOUR) throw new ServiceError('youtube-limit')
    return youtube
  }

  return [
    route({
      method: 'post',
      path: '/videos/search',
      summary: 'Search YouTube for a video that has no link',
      body: videoSearchSchema.extend({ language: languageSchema.default('en') }),
      reply: videoMatchesSchema,
      refusals,
      handle: async ({ userId, body: { language, ...video } }) => {
        const { search } = await youtubeFor(userId)
        return { matches: await search(video, language) }
      }
    }),
    route({
      method: 'post',
      path: '/videos/captions',
      summary: "Fetch a video's captions from YouTube",
      body: linkedVideoSchema,
      reply: captionsSchema,
      refusals,
      handle: async ({ userId, body }) => {
        const { captions } = await youtubeFor(userId)
        return { lines: await captions(body.youtubeVideoId) }
      }
    }),
    route({
      method: 'post',
      path: '/videos/facts',
      summary: "Fetch a video's title, channel, length and upload date from YouTube",
      body: linkedVideoSchema,
      reply: videoFactsSchema,
      refusals,
      handle: async ({ userId, body }) => {
        const { facts } = await youtubeFor(userId)
        return facts(body.youtubeVideoId)
      }
    })
  ]
}
