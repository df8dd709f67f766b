import { noteText, videoTitle } from '@cuepin/core'
import type { Draft } from '@cuepin/library'
import { compact } from 'es-toolkit'
import { z } from 'zod'
import { momentSchema } from '../capture/moment.ts'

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
  /** The capture card. The subject is ''. */
  card: z.object({ moments: momentSchema.array() }),
  /** The editor. The subject is the clip's id. */
  clip: clipFields,
  /** The link field. The subject is the clip's id. */
  link: oneText,
  /** Paste words. The subject is the clip's id. */
  words: oneText,
  /** Video details. The subject is the video's id. */
  videoDetails: z.object({ title: z.string(), channel: z.string(), uploadedOn: z.string() }),
  /** The list on the Import screen. The subject is ''. */
  clipList: oneText,
  /** Add Clip, whose note is plain text. The subject is a shared video's YouTube id, or ''. */
  newClip: clipFields.extend({ link: z.string(), title: z.string(), channel: z.string() })
}

export type DraftKind = keyof typeof DRAFT_SCHEMAS

/** A draft holds only the fields that the person has changed. */
export type DraftFields<Kind extends DraftKind> = Partial<z.infer<(typeof DRAFT_SCHEMAS)[Kind]>>

export function parseFields<Kind extends DraftKind>(
  kind: Kind,
  fields: unknown
): DraftFields<Kind> {
  return (DRAFT_SCHEMAS[kind].partial().safeParse(fields).data ?? {}) as DraftFields<Kind>
}

export function findFields(
  drafts: Draft[],
  kind: DraftKind,
  subject: string
): Draft['fields'] | undefined {
  return drafts.find((draft) => draft.kind === kind && draft.subject === subject)?.fields
}

interface DraftDescription {
  label: string
  /** The typed words, as plain text. */
  text: string
  /** Left out if the subject is a clip, whose video gives the title. */
  title?: string
}

export function describeDraft({ kind, fields }: Draft): DraftDescription {
  switch (kind) {
    case 'link':
      return { label: 'Link', text: parseFields(kind, fields).text ?? '' }
    case 'words':
      return { label: 'Spoken words', text: parseFields(kind, fields).text ?? '' }
    case 'videoDetails': {
      const typed = compact(Object.values(parseFields(kind, fields)))
      return { label: 'Not saved yet', text: typed.join(', '), title: 'Video details' }
    }
    case 'clipList':
      return {
        label: 'Not imported yet',
        text: parseFields(kind, fields).text ?? '',
        title: 'A list'
      }
    case 'newClip': {
      const { title, note, link = '' } = parseFields(kind, fields)
      return { label: 'Not added yet', text: note || link, title: title || 'New clip' }
    }
    case 'card': {
      const latest = parseFields(kind, fields).moments?.at(-1)
      const title = latest && videoTitle(latest.video)
      return { label: 'On the card', text: latest?.note ?? '', title }
    }
    default: {
      const { note } = parseFields('clip', fields)
      return note ? { label: 'Note', text: noteText(note) } : { label: 'Unsaved changes', text: '' }
    }
  }
}
