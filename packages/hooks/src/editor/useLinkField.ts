import { describeError, parseVideoLink, type VideoFacts } from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'

export const LINK_MISSING = 'Link missing – paste or share link'

type LookUpTitle = (youtubeVideoId: string) => Promise<Pick<VideoFacts, 'title' | 'channel'> | null>

export interface LinkField {
  text: string
  type: (text: string) => void
  problem: string | null
  isSaving: boolean
  save: (onSaved?: () => void) => void
}

/** Gives a clip its first link, or another one. It saves by itself, apart from the clip's form. */
export function useLinkField(clipId: string, lookUpTitle: LookUpTitle): LinkField {
  const { library } = useAccount()
  const [text, setText] = useState('')

  const saving = useMutation({
    mutationFn: async (onSaved?: () => void) => {
      const { videoId } = parseVideoLink(text)
      const names = await lookUpTitle(videoId)
      await library.clips.setLink(clipId, { ...names, youtubeVideoId: videoId })
      setText('')
      // Called here, because `mutate` drops its callbacks once the field has made way for a player.
      onSaved?.()
    }
  })

  return {
    text,
    type: (typed) => {
      if (saving.isError) saving.reset()
      setText(typed)
    },
    problem: saving.error && describeError(saving.error),
    isSaving: saving.isPending,
    save: (onSaved) => saving.mutate(onSaved)
  }
}
