import type { YouTubeStatus } from '@cuepin/session'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useLibraryQuery } from '../library/useLibraryQuery.ts'

export const YOUTUBE_QUESTION = {
  title: 'Get links and words from YouTube?',
  message:
    'Cuepin can find each clip’s video and captions by itself, so that you can play, search and ' +
    'summarize it.\n\n' +
    'It sends YouTube the title and channel, or the link, of each video that you clip, with your ' +
    'language and time zone. YouTube also sees your internet address, but not your notes or ' +
    'your account.\n\n' +
    'This uses YouTube’s unofficial interface, which its terms do not allow and which it may ' +
    'block. You can change your answer in Settings.',
  yes: 'Yes, ask YouTube',
  no: 'No thanks'
}

export const YOUTUBE_SWITCH = {
  title: 'Get links and words',
  detail:
    'Sends each clipped video’s title and channel, or its link, to YouTube’s unofficial interface'
}

export interface YouTubeConsent {
  /** Undefined while it is being read. */
  consent: YouTubeStatus['consent'] | undefined
  setConsent: (isGiven: boolean) => Promise<void>
}

export function useYouTubeConsent(): YouTubeConsent {
  const { youtube } = useAccount()
  const status = useLibraryQuery(['youtubeStatus'], () => youtube.status())
  return { consent: status.data?.consent, setConsent: youtube.setConsent }
}

export interface ConsentQuestion {
  isOpen: boolean
  /** `afterYes` is the step that was waiting for the answer. */
  open: (afterYes?: () => void) => void
  answer: (isGiven: boolean) => Promise<void>
  /** Leaves the question unanswered. */
  close: () => void
}

/** The question as a dialog, for the place where a clip first needs YouTube. */
export function useConsentQuestion(): ConsentQuestion {
  const { youtube } = useAccount()
  const [asking, setAsking] = useState<{ afterYes?: () => void } | null>(null)

  return {
    isOpen: asking !== null,
    open: (afterYes) => setAsking({ afterYes }),
    close: () => setAsking(null),
    answer: async (isGiven) => {
      await youtube.setConsent(isGiven)
      setAsking(null)
      if (isGiven) asking?.afterYes?.()
    }
  }
}

export interface YouTubeSwitch {
  isOn: boolean
  /** Opens the question instead, if it has never been answered. */
  change: (isOn: boolean) => Promise<void>
  question: ConsentQuestion
}

/** The switch in Settings. Null in a build that leaves the feature out. */
export function useYouTubeSwitch(): YouTubeSwitch | null {
  const { consent, setConsent } = useYouTubeConsent()
  const question = useConsentQuestion()
  if (!consent || consent === 'leftOut') return null

  async function change(isOn: boolean): Promise<void> {
    if (consent === 'unasked') question.open()
    else await setConsent(isOn)
  }
  return { isOn: consent === 'given', change, question }
}
