import { z } from 'zod'

export const MAX_NOTE_DEPTH = 24

export const NOTE_NODES = [
  'paragraph',
  'heading',
  'blockquote',
  'bulletList',
  'orderedList',
  'listItem',
  'taskList',
  'taskItem',
  'hardBreak',
  'text'
] as const

export const SAFE_NOTE_LINK = /^(?:https?:\/\/|mailto:)\S+$/i

export const noteMarkSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['bold', 'italic', 'underline', 'strike', 'code']) }),
  z.object({ type: z.literal('link'), attrs: z.object({ href: z.string().regex(SAFE_NOTE_LINK) }) })
])

export const noteAttributesSchema = z.object({
  level: z.literal([1, 2, 3, 4, 5, 6]).optional(),
  start: z.int().optional(),
  checked: z.boolean().optional()
})

export type NoteMark = z.infer<typeof noteMarkSchema>

export interface NoteNode {
  type: (typeof NOTE_NODES)[number]
  attrs?: z.infer<typeof noteAttributesSchema>
  content?: NoteNode[]
  marks?: NoteMark[]
  text?: string
}

/** A note in TipTap's JSON, which the editors of both apps read and write. */
export interface NoteDocument {
  type: 'doc'
  content: NoteNode[]
}

// One schema for each level, so that checking a document never goes deeper than the limit.
function nodeSchema(depth: number): z.ZodType<NoteNode> {
  if (depth > MAX_NOTE_DEPTH) return z.never('The note has too many levels of lists or quotes')
  return z.object({
    type: z.enum(NOTE_NODES),
    attrs: noteAttributesSchema.optional(),
    content: z.array(nodeSchema(depth + 1)).optional(),
    marks: z.array(noteMarkSchema).optional(),
    text: z.string().min(1).optional()
  })
}

export const noteDocumentSchema: z.ZodType<NoteDocument> = z.object({
  type: z.literal('doc'),
  content: z.array(nodeSchema(1))
})
