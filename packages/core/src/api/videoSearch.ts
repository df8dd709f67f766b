import { z } from 'zod'
import { videoSchema, youtubeVideoIdSchema } from '../model/video.ts'

export const videoSearchSchema = videoSchema.pick({ title: true, channel: true, durationMs: true })

export const videoMatchSchema = videoSearchSchema.extend({ youtubeVideoId: youtubeVideoIdSchema })

export const videoMatchesSchema = z.object({ matches: z.array(videoMatchSchema) })

export type VideoSearch = z.infer<typeof videoSearchSchema>
export type VideoMatch = z.infer<typeof videoMatchSchema>
