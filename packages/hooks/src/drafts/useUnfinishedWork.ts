import { countOf, videoTitle } from '@cuepin/core'
import type { StoredDraft } from '@cuepin/library'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { saveKeptCaptures } from '../capture/keptDrafts.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { summaryOf } from './draftKinds.ts'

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
