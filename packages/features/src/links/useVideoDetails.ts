import {
  describeError,
  formatUploadDate,
  parseInput,
  parseUploadDate,
  videoSchema,
  type ShownVideo
} from '@cuepin/core'
import { useMutation } from '@tanstack/react-query'
import { mapValues, pickBy } from 'es-toolkit'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import { useDraft } from '../drafts/useDraft.ts'

export const EDIT_VIDEO_DETAILS = 'Edit video details'

export const VIDEO_DETAILS = [
  { name: 'title', label: 'Title', placeholder: "The video's title" },
  { name: 'channel', label: 'Channel', placeholder: 'Who published it' },
  { name: 'uploadedOn', label: 'Upload date', placeholder: 'Such as 5 March 2024' }
] as const

export const VIDEO_DETAILS_HINT =
  'Used in the citations of every clip of this video. Clear the title to get the original back.'

type Detail = (typeof VIDEO_DETAILS)[number]['name']

const PARSERS = {
  title: (text: string) => parseInput(videoSchema.shape.title, text),
  channel: (text: string) => parseInput(videoSchema.shape.channel, text),
  uploadedOn: (text: string) => parseUploadDate(text)
} satisfies Record<Detail, (text: string) => string | null>

export interface VideoDetails {
  texts: Record<Detail, string>
  type: (detail: Detail, text: string) => void
  /** Empty until a save is refused, since half a date is no mistake yet. */
  problems: Partial<Record<Detail, string | null>>
  hasChanges: boolean
  discard: () => void
  save: (onSaved?: () => void) => void
  /** Why the save failed, if no field is to blame. */
  saveProblem: string | null
}

/** Edits a video for all of its clips. Only the details that were typed in are saved. */
export function useVideoDetails(video: ShownVideo): VideoDetails {
  const { library } = useAccount()
  // A video's id changes when its link is found, which must not empty a form that is open.
  const [idAtFirst] = useState(video.id)
  const draft = useDraft('videoDetails', idAtFirst, {
    title: video.title,
    channel: video.channel,
    uploadedOn: video.uploadedOn ? formatUploadDate(video.uploadedOn) : ''
  })
  const texts = draft.values

  const saving = useMutation({
    mutationFn: async () => {
      const facts = {
        title: PARSERS.title(texts.title),
        channel: PARSERS.channel(texts.channel),
        uploadedOn: PARSERS.uploadedOn(texts.uploadedOn)
      }
      const changedFacts = pickBy(facts, (_, detail) => detail in draft.changes)
      await library.videos.correct(video.id, changedFacts)
      draft.markSaved(draft.changes)
    }
  })

  const problems = saving.isError ? mapValues(texts, problemOf) : {}
  const isFieldToBlame = Object.values(problems).some(Boolean)

  return {
    texts,
    type: (detail, text) => {
      saving.reset()
      draft.change({ [detail]: text })
    },
    problems,
    hasChanges: draft.hasChanges,
    discard: draft.discard,
    save: (onSaved) => saving.mutate(undefined, { onSuccess: () => onSaved?.() }),
    saveProblem: saving.error && !isFieldToBlame ? describeError(saving.error) : null
  }
}

function problemOf(text: string, detail: Detail): string | null {
  try {
    PARSERS[detail](text)
    return null
  } catch (error) {
    return describeError(error)
  }
}
