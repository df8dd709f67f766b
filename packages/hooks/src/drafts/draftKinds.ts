import type { StoredDraft } from '@cuepin/library'
import { z } from 'zod'
import { draftSchema as captureSchema } from '../capture/draft.ts'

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
  /** A capture card. The subject is the card's key. */
  capture: z.object({ captures: captureSchema.array() }),
  /** The editor. The subject is the clip's id. */
  clip: clipFields,
  /** The link field. The subject is the clip's id. */
  link: oneText,
  /** Paste words. The subject is the clip's id. */
  words: oneText,
  /** The list on the Import screen. The subject is ''. */
  clipList: oneText,
  /** Add Clip, whose note is plain text. The subject is a shared video's YouTube id, or ''. */
  newClip: clipFields.extend({ link: z.string(), title: z.string(), channel: z.string() })
}

export type DraftKind = keyof typeof DRAFT_SCHEMAS

/** A draft holds only the fields that the person has changed. */
export type DraftFields<Kind extends DraftKind> = Partial<z.infer<(typeof DRAFT_SCHEMAS)[Kind]>>

export function readDraft<Kind extends DraftKind>(kind: Kind, fields: unknown): DraftFields<Kind> {
  return (DRAFT_SCHEMAS[kind].partial().safeParse(fields).data ?? {}) as DraftFields<Kind>
}

export function findFields(
  drafts: StoredDraft[],
  kind: DraftKind,
  subject: string
): StoredDraft['fields'] | undefined {
  return drafts.find((draft) => draft.kind === kind && draft.subject === subject)?.fields
}
