import { z } from 'zod'

export const MAX_NOTE_DEPTH = 24
const MAX_MARKS = 6
export const UNKNOWN_NOTE_FORMAT = 'The note holds formatting that Cuepin does not know'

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

// A node is checked without its children, and the walk stops at the first fault. One schema for
// the whole tree would list every fault, and a single note can hold a hundred thousand.
const childrenSchema = z.array(z.unknown())
const documentSchema = z.object({ type: z.literal('doc'), content: childrenSchema })
const nodeSchema = z.object({
  type: z.enum(NOTE_NODES),
  attrs: noteAttributesSchema.optional(),
  content: childrenSchema.optional(),
  marks: z.array(z.unknown()).max(MAX_MARKS).pipe(z.array(noteMarkSchema)).optional(),
  text: z.string().min(1).optional()
})

/** Why this is not a `NoteDocument`, or null if it is one. */
export function documentProblem(json: unknown): string | null {
  const { data } = documentSchema.safeParse(json)
  return data ? problemAmong(data.content, 1) : UNKNOWN_NOTE_FORMAT
}

function problemAmong(nodes: unknown[], depth: number): string | null {
  for (const node of nodes) {
    if (depth > MAX_NOTE_DEPTH) return 'The note has too many levels of lists or quotes'
    const { data } = nodeSchema.safeParse(node)
    const problem = data ? problemAmong(data.content ?? [], depth + 1) : UNKNOWN_NOTE_FORMAT
    if (problem) return problem
  }
  return null
}
