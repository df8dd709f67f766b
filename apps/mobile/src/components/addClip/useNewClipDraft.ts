import { useKeptDraft, type KeptDraft } from '@cuepin/hooks/editor'
import type { UseQueryResult } from '@tanstack/react-query'
import { z } from 'zod'

const fieldsSchema = z.object({
  link: z.string(),
  title: z.string(),
  channel: z.string(),
  // Until a time is typed it is left out: the start follows the link, and the end the start.
  startMs: z.string().optional(),
  endMs: z.string().optional(),
  note: z.string(),
  boardId: z.string().nullable()
})
const draftSchema = fieldsSchema.partial()

export type NewClipFields = z.infer<typeof fieldsSchema>
export type NewClipDraft = KeptDraft<NewClipFields>

/** A shared video has a draft of its own, so it never takes what was typed for another video. */
export function useNewClipDraft(sharedVideoId = ''): UseQueryResult<NewClipDraft> {
  return useKeptDraft<NewClipFields>(`newClip:${sharedVideoId}`, draftSchema)
}
