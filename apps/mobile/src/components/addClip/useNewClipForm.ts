import {
  DEFAULT_SETTINGS,
  formatExactTime,
  noteFromText,
  noteProblem,
  parseTime,
  rangeFrom,
  UNKNOWN_VIDEO
} from '@cuepin/core'
import { useAccount, useSettings } from '@cuepin/hooks'
import { useDraft, type DraftFields } from '@cuepin/hooks/drafts'
import { useRangeFields, type RangeFields, type RangeTexts } from '@cuepin/hooks/editor'
import { useMutation } from '@tanstack/react-query'
import { attempt } from 'es-toolkit'
import { useState } from 'react'
import { haptics, showError } from '@/components/ui'
import { useLinkedVideo, type LinkedVideo } from './useLinkedVideo'

// Until a time is typed it is left out: the start follows the link, and the end the start.
type NewClipFields = Omit<Required<DraftFields<'newClip'>>, keyof RangeTexts> & Partial<RangeTexts>

export interface NewClipForm {
  fields: NewClipFields
  change: (fields: Partial<NewClipFields>) => void
  hasChanges: boolean
  /** The form shows what was left unsaved last time. */
  isResumed: boolean
  video: LinkedVideo
  times: RangeFields
  problems: Record<'link' | 'note', string | null>
  isBusy: boolean
  save: (onSaved: () => void) => void
  clear: () => void
}

const BLANK: NewClipFields = { link: '', title: '', channel: '', note: '', boardId: null }

/** A shared video has a draft of its own, so it never takes what was typed for another video. */
export function useNewClipForm(given: Partial<NewClipFields>, sharedVideoId = ''): NewClipForm {
  const { library } = useAccount()
  const draft = useDraft('newClip', sharedVideoId, { ...BLANK, ...given })
  const { values: fields, change } = draft
  const source = sharedVideoId ? 'share' : 'manual'
  const [hasTriedToSave, setHasTriedToSave] = useState(false)

  const video = useLinkedVideo(fields.link)
  const times = useTimes(fields, video, change)
  const note = noteFromText(fields.note)
  const problems = {
    link: fields.link || hasTriedToSave ? video.problem : null,
    note: noteProblem(note)
  }
  const saving = useMutation({ mutationFn: library.clips.add, onError: showError })

  function save(onSaved: () => void): void {
    setHasTriedToSave(true)
    if (!video.link || !times.range || problems.note) return haptics.refuse()

    const { boardId } = fields
    const { title, channel } = video.facts.title ? video.facts : fields
    const facts = { ...UNKNOWN_VIDEO, youtubeVideoId: video.link.videoId, title, channel }
    saving.mutate({ ...times.range, video: facts, note, boardId, source }, { onSuccess: onSaved })
  }

  return {
    fields,
    change,
    hasChanges: draft.hasChanges,
    isResumed: draft.isResumed,
    video,
    times,
    problems,
    isBusy: saving.isPending || saving.isSuccess,
    save,
    clear: draft.discard
  }
}

function useTimes(
  typed: Partial<RangeTexts>,
  { link, facts }: LinkedVideo,
  change: NewClipForm['change']
): RangeFields {
  const { defaultLengthSec } = useSettings().data ?? DEFAULT_SETTINGS
  const { durationMs } = facts
  const start = typed.startMs ?? formatExactTime(link?.startMs ?? 0)
  const [, startMs] = attempt(() => parseTime(start))
  const end =
    typed.endMs ?? formatExactTime(rangeFrom(startMs ?? 0, defaultLengthSec, durationMs).endMs)

  return useRangeFields({
    texts: { startMs: start, endMs: end },
    onChange: (edge, text) => change({ [edge]: text }),
    durationMs
  })
}
