import { searchLink, type ShownVideo, type VideoMatch } from '@cuepin/core'
import { useEffect } from 'react'
import { useAccount, useIsOnline } from '../account/AccountProvider.tsx'
import type { Toasts } from '../platformActions.ts'
import { useLookup } from '../youtube/useLookup.ts'
import {
  useConsentQuestion,
  useYouTubeConsent,
  type ConsentQuestion
} from '../youtube/useYouTubeConsent.ts'
import { describeLikeness } from './linkWording.ts'
import { useSetLink } from './useLinkField.ts'

export const WHAT_A_SEARCH_SENDS =
  'Cuepin searches YouTube for the title and channel, without your account.'

export interface LinkMatch extends VideoMatch {
  /** What speaks for the match, such as "Same title and length". */
  likeness: string | null
}

export interface LinkSearch {
  isSearching: boolean
  /** The likeliest first. */
  matches: LinkMatch[]
  /** Why there are no matches. */
  notice: string | null
  /** The step that would bring matches, or newer ones. */
  action: { label: string; run: () => void } | null
  /** The action may open this. */
  question: ConsentQuestion
  /** The same search on YouTube itself, from where the person can share the video back. */
  youtubeLink: string
  /** Gives the match's link to every clip of the video. */
  attach: (match: VideoMatch) => Promise<void>
}

/** When this is false, "Find link" opens `searchLink(video)`, and Cuepin asks YouTube nothing. */
export function useCanSearch(): boolean {
  const { consent } = useYouTubeConsent()
  return consent !== 'refused' && consent !== 'leftOut'
}

/** Shows what the video's one search found, and makes that search if it has not been made yet. */
export function useFindLink(video: ShownVideo, toasts: Toasts): LinkSearch {
  const { library } = useAccount()
  const setLink = useSetLink(toasts)
  const isOnline = useIsOnline()
  const question = useConsentQuestion()
  const { consent, isWaiting, isLookingUp, problem, lookUpNow, ...lookup } = useLookup(video.id)
  const matches = lookup.matches ?? []

  const canLookUp = consent === 'given' && isOnline
  const isDue = canLookUp && isWaiting
  useEffect(() => {
    if (isDue) lookUpNow()
  }, [isDue, lookUpNow])

  const isSearching = isLookingUp || (isDue && !problem)
  const hasNoMatches = consent !== undefined && !isSearching && matches.length === 0

  function findNotice(): string {
    if (consent === 'unasked') return 'Cuepin can look for this video on YouTube.'
    if (consent === 'refused') return 'Getting links from YouTube is off in Settings.'
    if (consent === 'leftOut') return 'This version of Cuepin does not search YouTube.'
    if (!isOnline) return 'Finding a link needs a connection.'
    return problem ?? 'YouTube found no video like this one.'
  }

  function findAction(): LinkSearch['action'] {
    if (consent === 'unasked') return { label: 'Look for it', run: () => question.open() }
    if (consent === 'refused') return { label: 'Turn on', run: () => question.open() }
    return canLookUp && !isSearching ? { label: 'Search again', run: () => lookUpNow() } : null
  }

  return {
    isSearching,
    matches: matches.map((match) => ({ ...match, likeness: describeLikeness(video, match) })),
    notice: hasNoMatches ? findNotice() : null,
    action: findAction(),
    question,
    youtubeLink: searchLink(video),
    attach: async (match) => {
      const [clipId] = await library.clips.ids({ videoId: video.id })
      if (clipId) await setLink(clipId, match)
    }
  }
}
