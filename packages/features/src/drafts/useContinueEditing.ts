import { countOf, videoTitle } from '@cuepin/core'
import type { Draft } from '@cuepin/library'
import { useStore } from 'zustand'
import { useAccount } from '../account/AccountProvider.tsx'
import { saveCardDraft } from '../capture/cardDraft.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import { describeDraft } from './draftKinds.ts'

/** The Library is for clips, so it shows a few drafts. The rest move up as these are finished. */
const MOST_SHOWN = 2
const PREVIEW_LENGTH = 200

export const DISCARD_DRAFT = {
  title: 'Discard this draft?',
  message: 'What you typed has not been saved.',
  cancelLabel: 'Keep it',
  confirmLabel: 'Discard'
}

export interface ContinueEditing {
  title: string
  /** Such as "5 drafts", when some are not shown. */
  total: string | null
  /** The latest first. */
  drafts: Draft[]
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

/** Every capture makes a card draft. Listing those with no note would make the Library jump. */
function isBlankCard(draft: Draft): boolean {
  return draft.kind === 'card' && describeDraft(draft).text === ''
}

export interface DraftRow {
  title: string
  detail: string
  /** Gives the draft whose screen to open. A card has none, so it becomes a clip first. */
  resume: () => Promise<Pick<Draft, 'kind' | 'subject'>>
  discard: () => Promise<void>
}

export function useDraftRow(draft: Draft): DraftRow {
  const { library } = useAccount()
  const { label, text, title } = describeDraft(draft)
  const { data: clipTitle } = useLibraryQuery(['clipTitle', draft.subject], async ({ clips }) => {
    const clip = await clips.get(draft.subject)
    return clip ? videoTitle(clip.video) : 'A deleted clip'
  })

  return {
    title: title ?? clipTitle ?? '',
    detail: text ? `${label}: ${text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}` : label,
    resume: async () => {
      if (draft.kind !== 'card') return draft
      return { kind: 'clip', subject: await saveCardDraft(library) }
    },
    discard: () => library.drafts.put({ ...draft, fields: {} })
  }
}
