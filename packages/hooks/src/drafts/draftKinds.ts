import { z } from 'zod'

const oneText = z.object({ text: z.string() })

// Times are kept as they were typed, since half of a time cannot be read yet.
const clipFields = z.object({
  startMs: z.string(),
  endMs: z.string(),
  note: z.string(),
  boardId: z.string().nullable()
})

/** The fields of each form that keeps a draft. Drafts are stored under these names. */
export const DRAFT_SCHEMAS = {
  /** The editor. The subject is the clip's id. */
  clip: clipFields,
  /** The link field. The subject is the clip's id. */
  link: oneText,
  /** Paste words. The subject is the clip's id. */
  words: oneText,
  /** Add Clip, whose note is plain text. The subject is a shared video's YouTube id, or ''. */
  newClip: clipFields.extend({ link: z.string(), title: z.string(), channel: z.string() })
}

export type DraftKind = keyof typeof DRAFT_SCHEMAS

/** A draft holds only the fields that the person has changed. */
export type DraftFields<Kind extends DraftKind> = Partial<z.infer<(typeof DRAFT_SCHEMAS)[Kind]>>

export function readDraft<Kind extends DraftKind>(kind: Kind, fields: unknown): DraftFields<Kind> {
  return (DRAFT_SCHEMAS[kind].partial().safeParse(fields).data ?? {}) as DraftFields<Kind>
}
