import { countOf, describeError, parseVideoLink, type VideoFacts } from '@cuepin/core'
import type { Library } from '@cuepin/library'
import { useMutation } from '@tanstack/react-query'
import { useAccount } from '../account/AccountProvider.tsx'
import { useDraft } from '../drafts/useDraft.ts'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export const LINK_MISSING = 'Link missing – paste or share link'

type LookUpTitle = (youtubeVideoId: string) => Promise<Pick<VideoFacts, 'title' | 'channel'> | null>

interface Saving {
  apply: Library['clips']['setLink']
  onSaved?: () => void
}

export interface LinkField {
  text: string
  type: (text: string) => void
  discard: () => void
  problem: string | null
  isSaving: boolean
  save: (onSaved?: () => void) => void
  /** Corrects a wrong link at once. Null unless other clips got that link together with this one. */
  forAll: { label: string; save: (onSaved?: () => void) => void } | null
}

/** Gives a clip its first link, or another one. It saves by itself, apart from the clip's form. */
export function useLinkField(clipId: string, lookUpTitle: LookUpTitle): LinkField {
  const { library } = useAccount()
  const draft = useDraft('link', clipId, { text: '' })
  const { text } = draft.values

  const linkedCount =
    useLibraryQuery(['linkedWith', clipId], ({ clips }) => clips.countLinkedWith(clipId)).data ?? 0

  const saving = useMutation({
    mutationFn: async ({ apply, onSaved }: Saving) => {
      const { videoId } = parseVideoLink(text)
      await apply(clipId, { ...(await lookUpTitle(videoId)), youtubeVideoId: videoId })
      draft.markSaved({ text })
      // Called here, because `mutate` drops its callbacks once the field has made way for a player.
      onSaved?.()
    }
  })

  return {
    text,
    type: (typed) => {
      if (saving.isError) saving.reset()
      draft.change({ text: typed })
    },
    discard: draft.discard,
    problem: saving.error && describeError(saving.error),
    isSaving: saving.isPending,
    save: (onSaved) => saving.mutate({ apply: library.clips.setLink, onSaved }),
    forAll:
      linkedCount > 1 && text !== ''
        ? {
            label: `Use it for all ${countOf(linkedCount, 'clip')}`,
            save: (onSaved) => saving.mutate({ apply: library.clips.replaceLink, onSaved })
          }
        : null
  }
}
