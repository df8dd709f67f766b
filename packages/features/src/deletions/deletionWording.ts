import { countOf, formatRange, noteText, onOneLine, SYNC_LIMITS, videoTitle } from '@cuepin/core'
import type { DeletedClip } from '@cuepin/library'
import { differenceInDays } from 'date-fns/differenceInDays'
import { clamp } from 'es-toolkit'

const DAYS = SYNC_LIMITS.deletedClipDays

/** For the questions that are asked before a clip is deleted. */
export const DELETED_CLIPS_STAY = `Deleted clips stay in Recently deleted, in Settings, for ${DAYS} days.`

export const RECENTLY_DELETED = {
  title: 'Recently deleted',
  detail: `Clips that you deleted in the last ${DAYS} days`
}

export const HOW_LONG_CLIPS_STAY = `A deleted clip stays here for ${DAYS} days, with its notes, words and summary. Then it is erased.`

export const NO_DELETED_CLIPS = { title: 'Nothing deleted', message: HOW_LONG_CLIPS_STAY }

export const DELETED_CLIPS_OFFLINE = {
  title: 'You are offline',
  message: 'Deleted clips are kept on the server, so connect to see them.'
}

export const DELETE_FOR_GOOD = {
  title: 'Delete this clip for good?',
  message: 'Its notes, words and summary are erased. This cannot be undone.',
  confirmLabel: 'Delete for good'
}

export const DELETE_ALL_FOR_GOOD = {
  title: 'Delete all of these for good?',
  message: 'Every clip in Recently deleted is erased. This cannot be undone.',
  confirmLabel: 'Delete all for good'
}

type DeletedClipText = Record<
  'title' | 'range' | 'note' | 'timeLeft' | 'restoreLabel' | 'eraseLabel',
  string
>

export function describeDeletedClip({ clip, video, deletedAt }: DeletedClip): DeletedClipText {
  const title = videoTitle(video)
  const range = formatRange(clip)
  const daysLeft = clamp(DAYS - differenceInDays(Date.now(), deletedAt), 1, DAYS)
  return {
    title,
    range,
    note: onOneLine(noteText(clip.note)),
    timeLeft: `${countOf(daysLeft, 'day')} left`,
    restoreLabel: `Restore ${range} of ${title}`,
    eraseLabel: `Delete ${range} of ${title} for good`
  }
}
