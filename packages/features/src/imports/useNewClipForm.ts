import {
  DEFAULT_SETTINGS,
  formatExactTime,
  holdsClipList,
  noteFromText,
  noteProblem,
  parseTime,
  rangeFrom,
  UNKNOWN_VIDEO,
  type LookUpTitle
} from '@cuepin/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useAccount } from '../account/AccountProvider.tsx'
import type { DraftFields } from '../drafts/draftKinds.ts'
import { useDraft } from '../drafts/useDraft.ts'
import type { RangeTexts } from '../editor/typedRange.ts'
import { useRangeFields, type RangeFields } from '../editor/useRangeFields.ts'
import { useSettings } from '../library/useLibraryQuery.ts'
import { useLinkedVideo, type LinkedVideo } from '../links/useLinkedVideo.ts'
import { handOverList } from './useImport.ts'

// The times are undefined until typed. Meanwhile the start is the link's time, and the end is the
// default clip length later.
type NewClipFields = Omit<Required<DraftFields<'newClip'>>, keyof RangeTexts> & Partial<RangeTexts>

interface NewClipOptions {
  given: Partial<NewClipFields>
  /** A shared video has a draft of its own, so it never takes what was typed for another video. */
  sharedVideoId?: string
  lookUpTitle: LookUpTitle
  /** Opens the Import screen. */
  onList: () => void
  onError: (error: unknown) => void
}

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
  /** Hands text that was given as the link over to Import if it is a list, and says whether it did. */
  offerAsList: (text: string) => boolean
  /** False if a field is wrong, which then shows why. */
  save: (onSaved: () => void) => boolean
  clear: () => void
}

const SAVE_KEY = ['addClip']
const BLANK: NewClipFields = { link: '', title: '', channel: '', note: '', boardId: null }

export function useNewClipForm(options: NewClipOptions): NewClipForm {
  const { given, sharedVideoId = '', lookUpTitle, onList, onError } = options
  const { library } = useAccount()
  const queryClient = useQueryClient()
  const draft = useDraft('newClip', sharedVideoId, { ...BLANK, ...given })
  const { values, change } = draft
  const source = sharedVideoId ? 'share' : 'manual'
  const [hasTriedToSave, setHasTriedToSave] = useState(false)

  const video = useLinkedVideo(values.link, lookUpTitle)
  // The title that came with a share must not stay on another link that is typed over it.
  const isSharedVideo = video.link?.videoId === sharedVideoId
  const fields = isSharedVideo ? values : { ...values, title: draft.changes.title ?? '' }
  const times = useTimes(fields, video, change)
  const note = noteFromText(fields.note)
  const problems = {
    link: fields.link || hasTriedToSave ? video.problem : null,
    note: noteProblem(note)
  }
  const saving = useMutation({ mutationKey: SAVE_KEY, mutationFn: library.clips.add, onError })

  function offerAsList(text: string): boolean {
    if (!holdsClipList(text)) return false
    handOverList(text)
    onList()
    return true
  }

  function save(onSaved: () => void): boolean {
    setHasTriedToSave(true)
    if (!video.link || !times.range || problems.note) return false
    // A second tap can arrive before `isBusy` has disabled the button.
    if (queryClient.isMutating({ mutationKey: SAVE_KEY }) > 0) return true

    const { boardId } = fields
    const { title, channel } = video.youtubeFacts.title ? video.youtubeFacts : fields
    const facts = { ...UNKNOWN_VIDEO, youtubeVideoId: video.link.videoId, title, channel }
    saving.mutate({ ...times.range, video: facts, note, boardId, source }, { onSuccess: onSaved })
    return true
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
    offerAsList,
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
  const defaultRange = rangeFrom(timeOrZero(start), defaultLengthSec, durationMs)
  const end = typed.endMs ?? formatExactTime(defaultRange.endMs)

  return useRangeFields({
    texts: { startMs: start, endMs: end },
    onChange: (edge, text) => change({ [edge]: text }),
    durationMs
  })
}

/** The error can be dropped here, because the start's own field shows it. */
function timeOrZero(text: string): number {
  try {
    return parseTime(text)
  } catch {
    return 0
  }
}
