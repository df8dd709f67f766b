import { ApiError, ServiceError, wordsOfClip, type SpokenWords } from '@cuepin/core'
import type { Database } from '../database/database.ts'
import { readRows } from '../sync/libraryRows.ts'

/** The words that the server holds for a clip. If there are none to summarize, it throws why. */
export async function readClipWords(
  db: Database,
  userId: string,
  clipId: string
): Promise<SpokenWords> {
  const [clip] = await readRows(db, userId, 'clips', [clipId])
  if (!clip) throw new ApiError(404, 'no-such-clip', 'The server does not have this clip.')
  const [video] = await readRows(db, userId, 'videos', [clip.videoId])
  if (!video?.youtubeVideoId) throw new ApiError(409, 'no-link', 'Add link first')

  const [spokenWords = null] = await readRows(db, userId, 'spokenWords', [clipId])
  const words = wordsOfClip({ ...clip, video, spokenWords })
  if (!words) throw new ServiceError('no-words')
  return words
}
