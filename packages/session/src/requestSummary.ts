import type { Backend } from '@cuepin/backend-client'
import {
  InputError,
  needsTranscript,
  ServiceError,
  wordsOfClip,
  type SummaryReply
} from '@cuepin/core'
import type { Library } from '@cuepin/library'
import type { YouTubeAccess } from './youtube/youtubeAccess.ts'

interface SummaryServices {
  library: Library
  backend: Backend
  youtube: YouTubeAccess
}

/** The server summarizes its own copy of a clip's words, so those are fetched and pushed first. */
export async function requestSummary(
  { library, backend, youtube }: SummaryServices,
  clipId: string
): Promise<SummaryReply> {
  const before = await library.clips.get(clipId)
  if (before && needsTranscript(before)) await youtube.lookUpNow(before.video.id)

  await library.sync.run()
  const { problem } = library.sync.status.getState()
  if (problem) throw new InputError('not-synced', problem)

  const clip = await library.clips.get(clipId)
  if (clip?.syncState === 'failed') {
    throw new InputError('not-synced', 'This clip could not sync. Settings says why.')
  }
  if (clip && !wordsOfClip(clip)) throw new ServiceError('no-words')
  return backend.summaries.request(clipId)
}
