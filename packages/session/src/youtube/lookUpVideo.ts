import {
  ApiError,
  certainMatch,
  InputError,
  logError,
  type ShownVideo,
  type VideoMatch,
  type YouTube
} from '@cuepin/core'
import type { Library, Network } from '@cuepin/library'
import { isTemporary, pauseAfter } from './pause.ts'

/** After this many blocks or failures a video is left alone, in case it is itself their cause. */
const MOST_TRIES = 6

export interface LookupServices {
  library: Library
  network: Network
  youtube: YouTube
  language: () => string
  /** False once the person has switched YouTube access off, or signed out. */
  isAllowed: () => Promise<boolean>
}

/**
 * Asks YouTube for what a video lacks, its link or else its captions, and records the outcome.
 * A failure that may pass starts a pause.
 */
export async function lookUpVideo(services: LookupServices, videoId: string): Promise<void> {
  const { library, network } = services
  const { youtubeLookups } = library
  const video = await library.videos.get(videoId)
  if (!video) return
  const earlier = await youtubeLookups.get(video.id)
  const lookup = { ...earlier, tries: earlier.tries + 1, isDone: true }

  try {
    if (video.youtubeVideoId) await fetchCaptions(services, video.youtubeVideoId)
    else lookup.matches = await findLink(services, video)
    lookup.errorCode = null
  } catch (error) {
    if (!(await services.isAllowed())) return
    lookup.errorCode = codeOf(error)
    // Losing the connection, like having no tab to ask through, is no fault of the video's.
    if (!network.isOnline()) return
    if (lookup.errorCode === 'youtube-no-tab') return startPause(library, lookup.errorCode)
  }

  if (lookup.errorCode && isTemporary(lookup.errorCode)) {
    await startPause(library, lookup.errorCode)
    return youtubeLookups.save(video.id, { ...lookup, isDone: lookup.tries >= MOST_TRIES })
  }
  await youtubeLookups.save(video.id, lookup)
  await endPause(library, video)
  if (lookup.errorCode !== 'video-unavailable') await fetchUploadDate(services, video)
}

function codeOf(error: unknown): string {
  if (error instanceof ApiError || error instanceof InputError) return error.code
  logError(error)
  return 'youtube-failed'
}

async function startPause({ youtubeLookups }: Library, errorCode: string): Promise<void> {
  const { pause } = await youtubeLookups.state()
  await youtubeLookups.saveState({ pause: pauseAfter(errorCode, pause) })
}

/** YouTube often answers searches while it blocks captions, so a search does not reset the count. */
async function endPause({ youtubeLookups }: Library, answered: ShownVideo): Promise<void> {
  const { pause } = await youtubeLookups.state()
  if (!pause) return
  const wasSearch = answered.youtubeVideoId === null
  await youtubeLookups.saveState({ pause: wasSearch ? { ...pause, until: 0 } : null })
}

/** Searches once, links the video if one match is certain, and gives all of the matches. */
async function findLink(
  { library, youtube, language }: LookupServices,
  { id, title, channel, durationMs }: ShownVideo
): Promise<VideoMatch[]> {
  const matches = await youtube.search({ title, channel, durationMs }, language())

  const unlinked = (await library.videos.withoutLink()).find((video) => video.id === id)
  const match = unlinked && certainMatch(unlinked.seen, matches)
  if (match) {
    const { otherChannelNames, ...facts } = match
    await library.videos.linkAutomatically(id, facts)
  }
  return matches
}

async function fetchCaptions(
  { library, youtube }: LookupServices,
  youtubeVideoId: string
): Promise<void> {
  if (await library.transcripts.source(youtubeVideoId)) return
  await library.transcripts.saveCaptions(youtubeVideoId, await youtube.captions(youtubeVideoId))
}

/** A citation needs the date, which neither a capture nor a search gives. It is tried only once. */
async function fetchUploadDate(
  { library, youtube, isAllowed }: LookupServices,
  { youtubeVideoId, uploadedOn }: ShownVideo
): Promise<void> {
  if (!youtubeVideoId || uploadedOn || !(await isAllowed())) return
  try {
    await library.videos.saveFacts({ ...(await youtube.facts(youtubeVideoId)), youtubeVideoId })
  } catch (error) {
    logError(error)
  }
}
