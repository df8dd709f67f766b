import { z } from 'zod'
import { noteProblem } from '../notes/note.ts'
import { storableText } from '../text/characters.ts'
import { rangeProblem } from '../time/range.ts'
import { idSchema, instantSchema, positionSchema } from './fields.ts'
import { sortRankSchema } from './place.ts'

export const clipSchema = z
  .object({
    id: idSchema,
    videoId: idSchema,
    boardId: idSchema.nullable(),
    /** The clip's place on its board. Zero stands for none, and is replaced by `createdAt` below. */
    sortOrder: z.int().default(0),
    sortRank: sortRankSchema,
    startMs: positionSchema,
    endMs: positionSchema,
    note: z.string().overwrite(storableText),
    source: z.enum(['bubble', 'manual', 'share']),
    createdAt: instantSchema,
    updatedAt: instantSchema
  })
  .superRefine((clip, context) => {
    // The video's duration is left out: one learnt later must not make a saved clip invalid.
    const problem = rangeProblem(clip, null) ?? noteProblem(clip.note)
    if (problem) context.addIssue(problem)
  })
  .overwrite((clip) => (clip.sortOrder === 0 ? { ...clip, sortOrder: clip.createdAt } : clip))

export type Clip = z.infer<typeof clipSchema>
