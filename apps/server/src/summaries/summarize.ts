import { isSamePassage, MAX_SUMMARY_CHARACTERS, pastedText } from '@cuepin/core'
import { ServiceError } from '../serviceError.ts'
import { captionVideo, wordsOf } from './captionVideo.ts'
import type { SummaryJob } from './jobs.ts'
import { countLookUp } from './limits.ts'
import { readLinkedClips, type LinkedClip } from './linkedClips.ts'
import type { SummaryParts } from './parts.ts'
import { closeRequest, findOpenRequest, TIMED_OUT, type Outcome } from './requests.ts'
import { cutAtSentence } from './sentences.ts'

export async function summarize(
  parts: SummaryParts,
  job: SummaryJob,
  stopping: AbortSignal
): Promise<void> {
  const { db, log, settings } = parts
  const [clip] = await readLinkedClips(db, job.userId, [job.clipId])
  if (!clip || !(await findOpenRequest(db, job))) return

  const timeLeftMs = job.requestedAt + settings.SUMMARY_TIMEOUT_SECONDS * 1000 - Date.now()
  const deadline = AbortSignal.timeout(Math.max(timeLeftMs, 0))
  const signal = AbortSignal.any([stopping, deadline])

  const outcome = await writeSummary(parts, job.userId, clip, signal).catch(
    (err: unknown): Outcome => {
      stopping.throwIfAborted()
      if (deadline.aborted) return TIMED_OUT
      log.warn({ err }, 'A summary failed')
      return {
        status: 'failed',
        errorCode: err instanceof ServiceError ? err.code : 'model-failed'
      }
    }
  )
  await closeRequest(db, job, outcome)
}

async function writeSummary(
  parts: SummaryParts,
  userId: string,
  clip: LinkedClip,
  signal: AbortSignal
): Promise<Outcome> {
  const { summarizer } = parts
  if (!summarizer) throw new ServiceError('model-off')

  const answer = await summarizer.summarize(await spokenText(parts, userId, clip), signal)
  const text = cutAtSentence(answer, MAX_SUMMARY_CHARACTERS)
  const { youtubeVideoId, startMs, endMs } = clip
  return { status: 'ready', text, model: summarizer.model, youtubeVideoId, startMs, endMs }
}

/** The words that the server holds for the clip, or else those that it can fetch now. */
async function spokenText(parts: SummaryParts, userId: string, clip: LinkedClip): Promise<string> {
  const { words } = clip
  if (words?.text && (pastedText(words) || isSamePassage(words, clip))) return words.text

  await countLookUp(parts.db, userId)
  const { text, errorCode } = wordsOf(await captionVideo(parts, userId, clip.youtubeVideoId), clip)
  if (errorCode) throw new ServiceError(errorCode)
  return text
}
