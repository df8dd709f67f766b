import { countOf, noteText, videoTitle } from '@cuepin/core'
import type { StoredDraft } from '@cuepin/library'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { saveKeptCaptures } from '../capture/keptDrafts.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { readDraft } from './draftKinds.ts'

/** The Library is for clips, so it shows a few drafts. The rest move up as these are finished. */
const MOST_SHOWN = 2
const PREVIEW_LENGTH = 200

export const DISCARD_DRAFT = {
  title: 'Discard this draft?',
  message: 'What you typed has not been saved.',
  cancelLabel: 'Keep it'
}

export interface ContinueEditing {
  title: string
  /** Such as "5 drafts", when some are not shown. */
  total: string | null
  /** The latest first. */
  drafts: StoredDraft[]
}

/** The drafts for the Library to offer, without those of a clip that is open beside it. */
export function useContinueEditing(openClipId?: string): ContinueEditing {
  const all = useStore(useAccount().library.drafts.store)
  const offered = all.filter((draft) => draft.subject !== openClipId && !isBlankCard(draft))
  return {
    title: 'Continue editing',
    total: offered.length > MOST_SHOWN ? countOf(offered.length, 'draft') : null,
    drafts: offered.slice(-MOST_SHOWN).reverse()
  }
}

/** Every capture is a draft for a moment, and the list should not jump at each one. */
function isBlankCard(draft: StoredDraft): boolean {
  return draft.kind === 'capture' && summaryOf(draft).text === ''
}

export interface UnfinishedWork {
  title: string
  detail: string
  /** Gives the draft whose screen to open. A card has none, so it becomes a clip first. */
  resume: () => Promise<Pick<StoredDraft, 'kind' | 'subject'>>
  discard: () => Promise<void>
}

export function useUnfinishedWork(draft: StoredDraft): UnfinishedWork {
  const { library } = useAccount()
  const { label, text, title } = summaryOf(draft)
  const { data: clipTitle } = useLibraryQuery(['clipTitle', draft.subject], async ({ clips }) => {
    const clip = await clips.get(draft.subject)
    return clip ? videoTitle(clip.video) : 'A deleted clip'
  })

  return {
    title: title ?? clipTitle ?? '',
    detail: text ? `${label}: ${text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}` : label,
    resume: async () => {
      if (draft.kind !== 'capture') return draft
      return { kind: 'clip', subject: await saveKeptCaptures(library, draft.subject) }
    },
    discard: () => library.drafts.put({ ...draft, fields: {} })
  }
}

export interface LeftText {
  message: string
  text: string
  discard: () => Promise<void>
}

/** What was typed for a clip that has since been deleted. Null if nothing was. */
export function useLeftText(clipId: string): LeftText | null {
  const { drafts } = useAccount().library
  const left = useStore(drafts.store).filter(({ subject }) => subject === clipId)
  const texts = left.map((draft) => summaryOf(draft).text).filter(Boolean)
  if (texts.length === 0) return null

  return {
    message: 'This clip was deleted before you saved what you typed.',
    text: texts.join('\n\n'),
    discard: async () => {
      await Promise.all(left.map((draft) => drafts.put({ ...draft, fields: {} })))
    }
  }
}

interface DraftSummary {
  label: string
  /** The typed words, as plain text. */
  text: string
  /** Left out if the subject is a clip, whose video gives the title. */
  title?: string
}

function summaryOf({ kind, fields }: StoredDraft): DraftSummary {
  switch (kind) {
    case 'link':
      return { label: 'Link', text: readDraft(kind, fields).text ?? '' }
    case 'words':
      return { label: 'Spoken words', text: readDraft(kind, fields).text ?? '' }
    case 'clipList':
      return {
        label: 'Not imported yet',
        text: readDraft(kind, fields).text ?? '',
        title: 'A list'
      }
    case 'newClip': {
      const { title, note, link = '' } = readDraft(kind, fields)
      return { label: 'Not added yet', text: note || link, title: title || 'New clip' }
    }
    case 'capture': {
      const latest = readDraft(kind, fields).captures?.at(-1)
      const title = latest && videoTitle(latest.video)
      return { label: 'On the card', text: latest?.note ?? '', title }
    }
    default: {
      const { note } = readDraft('clip', fields)
      return note ? { label: 'Note', text: noteText(note) } : { label: 'Unsaved changes', text: '' }
    }
  }
}
