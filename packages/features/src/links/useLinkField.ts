import {
  describeError,
  parseVideoLink,
  seemsAnotherVideo,
  type LookUpTitle,
  type YouTubeFacts
} from '@cuepin/core'
import type { LinkOptions } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useDraft } from '../drafts/useDraft.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'
import type { Toasts } from '../platformActions.ts'
import {
  describeLinkChange,
  firstLinkHint,
  scopeChoices,
  type ScopeChoice,
  type WrongVideoQuestion
} from './linkWording.ts'
import { findFacts } from './useLinkedVideo.ts'

export interface LinkField {
  text: string
  type: (text: string) => void
  discard: () => void
  problem: string | null
  isSaving: boolean
  /** Names the clips that a first link goes to, if there are several. */
  firstLinkHint: string | undefined
  /** The sets of clips that a changed link can go to. */
  scopes: ScopeChoice[]
  /** Whether the person has edited the linked video's details since the clip got its link. */
  hasCorrections: boolean
  options: Required<LinkOptions>
  choose: (options: LinkOptions) => void
  save: (onSaved?: () => void) => void
  remove: (onSaved?: () => void) => void
  /** Set while a save waits for the person's answer. */
  question: WrongVideoQuestion | null
}

/** Gives a clip a link, another link or none. It saves by itself, apart from the clip's form. */
export function useLinkField(clipId: string, lookUpTitle: LookUpTitle, toasts: Toasts): LinkField {
  const { library } = useAccount()
  const setLink = useSetLink(toasts)
  const draft = useDraft('link', clipId, { text: '' })
  const { text } = draft.values
  const [options, setOptions] = useState<LinkOptions>({})
  const [question, setQuestion] = useState<WrongVideoQuestion | null>(null)
  const { data: preview } = useLibraryQuery(['linkChange', clipId], ({ clips }) =>
    clips.previewLinkChange(clipId)
  )
  const scopes = preview ? scopeChoices(preview) : []
  // Saving, confirming and removing share one mutation, so that the field has one state and error.
  const saving = useMutation({ mutationFn: (step: () => Promise<void>) => step() })

  async function apply(link: YouTubeFacts | null, onSaved?: () => void): Promise<void> {
    setQuestion(null)
    await setLink(clipId, link, options)
    draft.markSaved({ text })
    // A saved link unmounts the field, and `mutate` skips the callbacks of an unmounted component.
    onSaved?.()
  }

  async function applyOrAsk(onSaved?: () => void): Promise<void> {
    const linked = await findFacts(parseVideoLink(text).videoId, library, lookUpTitle)
    const { seen } = await library.clips.previewLinkChange(clipId)
    if (!seemsAnotherVideo(seen, linked)) return apply(linked, onSaved)

    setQuestion({
      seen,
      linked,
      confirm: () => saving.mutate(() => apply(linked, onSaved)),
      cancel: () => setQuestion(null)
    })
  }

  return {
    text,
    type: (typed) => {
      if (saving.isError) saving.reset()
      draft.change({ text: typed })
    },
    discard: draft.discard,
    problem: saving.error && describeError(saving.error),
    isSaving: saving.isPending,
    firstLinkHint: preview && firstLinkHint(preview.clips.captures),
    scopes,
    hasCorrections: preview?.hasCorrections ?? false,
    options: { scope: scopes[0]?.scope ?? 'captures', undoCorrections: false, ...options },
    choose: (chosen) => setOptions({ ...options, ...chosen }),
    save: (onSaved) => saving.mutate(() => applyOrAsk(onSaved)),
    remove: (onSaved) => saving.mutate(() => apply(null, onSaved)),
    question
  }
}

type SetLink = (clipId: string, link: YouTubeFacts | null, options?: LinkOptions) => Promise<void>

/** Gives, changes or removes a clip's link. It names the clips that moved, and offers Undo. */
export function useSetLink({ showToast, showUndo }: Toasts): SetLink {
  const { clips } = useAccount().library

  return async (clipId, link, options = {}) => {
    const change = await clips.setLink(clipId, link, options)
    if (change.to === change.from) showToast('The link is unchanged')
    else showUndo(describeLinkChange(change), () => clips.undoLinkChange(change))
  }
}
