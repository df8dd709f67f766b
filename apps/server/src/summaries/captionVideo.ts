import {
  awaitsCaptions,
  MAX_SPOKEN_WORDS_LENGTH,
  pastedText,
  ServiceError,
  withEnds,
  wordsInRange,
  type FailureCode,
  type SpokenWords,
  type TimedLine,
  type TimeRange
} from '@cuepin/core'
import { chunk } from 'es-toolkit'
import { hasRoom, withUserLock } from '../account/userLock.ts'
import { writeRows } from '../sync/libraryRows.ts'
import { fillVideoFacts } from './fillVideoFacts.ts'
import {
  clipIdsOfVideos,
  CLIPS_PER_BATCH,
  readLinkedClips,
  readVideosWithLink,
  type LinkedClip
} from './linkedClips.ts'
import type { SummaryParts } from './parts.ts'

/** A failure that says nothing about the video, so that asking again later may work. */
export function isTemporary(code: string | null | undefined): boolean {
  return code === 'youtube-blocked' || code === 'youtube-failed'
}

export function needsCaptions({ words, ...passage }: LinkedClip): boolean {
  return awaitsCaptions(words, passage) || (!pastedText(words) && isTemporary(words?.errorCode))
}

export function wordsOf(
  cues: TimedLine[],
  range: TimeRange
): { text: string; errorCode: FailureCode | null } {
  const text = wordsInRange(cues, range)
  if (text.length > MAX_SPOKEN_WORDS_LENGTH) return { text: '', errorCode: 'too-long' }
  return { text, errorCode: text ? null : 'no-speech' }
}

/**
 * Fetches a video's captions once, and gives each of the user's clips of it its words. If YouTube
 * gives none, the clips are told why before the failure is thrown.
 */
export async function captionVideo(
  parts: SummaryParts,
  userId: string,
  youtubeVideoId: string
): Promise<TimedLine[]> {
  const { db, log, youtube } = parts
  if (!youtube) throw new ServiceError('youtube-off')

  const outcome = await youtube
    .captions(youtubeVideoId)
    .then(withEnds)
    .catch((err: unknown) => {
      if (!(err instanceof ServiceError)) throw err
      if (isTemporary(err.code)) log.warn({ err }, 'YouTube gave no captions')
      return err
    })
  const hasFailed = outcome instanceof ServiceError
  if (!hasFailed || outcome.code === 'no-captions')
    await fillVideoFacts(parts, userId, youtubeVideoId)

  const videos = await readVideosWithLink(db, userId, youtubeVideoId)
  for (const ids of chunk(await clipIdsOfVideos(db, userId, videos), CLIPS_PER_BATCH)) {
    // The clips are read only now, under the lock: any may have been trimmed or deleted meanwhile.
    await withUserLock(db, userId, async (tx, user) => {
      if (!hasRoom(user)) return
      const linked = await readLinkedClips(tx, userId, ids)
      const clips = linked.filter((clip) => clip.youtubeVideoId === youtubeVideoId)
      const rows = hasFailed ? failedRows(clips, outcome.code) : filledRows(clips, outcome)
      await writeRows(tx, userId, 'spokenWords', rows)
    })
  }

  if (hasFailed) throw outcome
  return outcome
}

/** Also fills the clips that had been given up on, since a video can gain captions. */
function filledRows(clips: LinkedClip[], cues: TimedLine[]): SpokenWords[] {
  return clips
    .filter((clip) => needsCaptions(clip) || (clip.words?.errorCode && !pastedText(clip.words)))
    .map((clip) => ({ ...blankRow(clip), ...wordsOf(cues, clip) }))
}

/** The words of an earlier range stay. If the video is gone, they are all that is left of it. */
function failedRows(clips: LinkedClip[], errorCode: FailureCode): SpokenWords[] {
  return clips.filter(needsCaptions).map((clip) => {
    const earlier = clip.words?.youtubeVideoId === clip.youtubeVideoId ? clip.words : null
    return { ...(earlier ?? blankRow(clip)), errorCode }
  })
}

/** `updatedAt` does not move, so words pasted on a device that is still offline will win. */
function blankRow({ id, youtubeVideoId, startMs, endMs, words }: LinkedClip): SpokenWords {
  const updatedAt = words?.updatedAt ?? 0
  return {
    id,
    text: '',
    source: 'captions',
    errorCode: null,
    youtubeVideoId,
    startMs,
    endMs,
    updatedAt
  }
}
