import { z } from 'zod'
import { noteProblem } from '../notes/note.ts'
import { storableText } from '../text/characters.ts'
import { rangeProblem } from '../time/range.ts'
import { idSchema, instantSchema, positionSchema } from './fields.ts'

export const clipSchema = z
  .object({
    id: idSchema,
    videoId: idSchema,
    boardId: idSchema.nullable(),
    startMs: positionSchema,
    endMs: positionSchema,
    note: z.string().overwrite(storableText),
    /** Moves only when the note is edited, so that filing a clip cannot undo a note. */
    noteUpdatedAt: instantSchema.optional(),
    source: z.enum(['bubble', 'manual', 'share']),
    createdAt: instantSchema,
    updatedAt: instantSchema
  })
  .superRefine((clip, context) => {
    // The video's duration is left out: one learnt later must not make a saved clip invalid.
    const problem = rangeProblem(clip, null) ?? noteProblem(clip.note)
    if (problem) context.addIssue(problem)
  })
  .transform((clip) => ({ ...clip, noteUpdatedAt: clip.noteUpdatedAt ?? clip.updatedAt }))

export type Clip = z.infer<typeof clipSchema>
