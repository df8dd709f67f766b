import {
  createPacer,
  formatTime,
  MAX_CHANNEL_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_CLIP_MS,
  rangeFrom,
  UNKNOWN_VIDEO,
  videoTitle,
  type ListedClip,
  type TimeRange,
  type UnreadLine,
  type VideoFacts
} from '@cuepin/core'
import { streamClips } from '../clips/streamClips.ts'
import type { Library } from '../library.ts'

export interface PlannedClip extends TimeRange {
  video: VideoFacts
  /** Plain text. */
  note: string
}

export interface ImportPlan {
  newClips: PlannedClip[]
  /** The library has these already, or the list has them twice. */
  skippedClips: PlannedClip[]
  /** These start after their video has ended. */
  impossibleClips: UnreadLine[]
}

/** What importing would do. It changes nothing. `onProgress` is told 0 to 1. */
export async function planImport(
  library: Library,
  listedClips: ListedClip[],
  onProgress?: (done: number) => void
): Promise<ImportPlan> {
  const { defaultLengthSec } = await library.settings.get()
  const plan: ImportPlan = { newClips: [], skippedClips: [], impossibleClips: [] }
  const saved = createSavedClips(library)
  const planned = new Set<string>()
  const pace = createPacer()

  for (const [index, listed] of listedClips.entries()) {
    await pace()
    onProgress?.(index / listedClips.length)
    const { startMs, endMs, note } = listed
    const known = await saved.read(listed.youtubeVideoId)
    const video = videoOf(listed, known)
    const durationMs = known?.durationMs ?? null

    if (durationMs !== null && startMs >= durationMs) {
      const reason = `The video ends at ${formatTime(durationMs)}`
      plan.impossibleClips.push({ text: `${formatTime(startMs)} ${note}`, reason })
      continue
    }
    const lengthSec =
      endMs === null ? defaultLengthSec : Math.max(endMs - startMs, MIN_CLIP_MS) / 1000
    const range = rangeFrom(startMs, lengthSec, durationMs)
    const clip = { video, note, startMs: range.startMs, endMs: Math.round(range.endMs) }

    const key = JSON.stringify(clip)
    // A time with no end stands for any clip that starts then, however it has been trimmed since.
    const isSaved = saved.has(video, clip.startMs, endMs === null ? null : clip.endMs)
    if (isSaved || planned.has(key)) plan.skippedClips.push(clip)
    else plan.newClips.push(clip)
    planned.add(key)
  }
  return plan
}

function videoOf(
  { youtubeVideoId, title = '', channel = '' }: ListedClip,
  known?: VideoFacts
): VideoFacts {
  // An export writes these words for a video that has no title.
  const isUntitled = title === videoTitle(UNKNOWN_VIDEO)
  return {
    ...UNKNOWN_VIDEO,
    youtubeVideoId,
    title: known?.title || (isUntitled ? '' : title.slice(0, MAX_TITLE_LENGTH)),
    channel: known?.channel || channel.slice(0, MAX_CHANNEL_LENGTH)
  }
}

interface SavedClips {
  /** Reads the clips of a video, or those without a link, once. Gives the video if it has any. */
  read: (youtubeVideoId: string | null) => Promise<VideoFacts | undefined>
  has: (video: VideoFacts, startMs: number, endMs: number | null) => boolean
}

function createSavedClips(library: Library): SavedClips {
  const videos = new Map<string | null, VideoFacts | undefined>()
  const keys = new Set<string>()

  /** In whole seconds, since links and lists of times have no fractions. */
  function keyOf(video: VideoFacts, startMs: number, endMs: number | null): string {
    const name = video.youtubeVideoId ?? `${video.title}\n${video.channel}`
    return `${name} ${Math.floor(startMs / 1000)} ${endMs && Math.floor(endMs / 1000)}`
  }

  return {
    has: (video, startMs, endMs) => keys.has(keyOf(video, startMs, endMs)),
    read: async (youtubeVideoId) => {
      if (videos.has(youtubeVideoId)) return videos.get(youtubeVideoId)
      videos.set(youtubeVideoId, undefined)

      const query = youtubeVideoId ? { videoId: youtubeVideoId } : { hasLink: false }
      for await (const { video, startMs, endMs } of streamClips(library, query)) {
        keys.add(keyOf(video, startMs, endMs)).add(keyOf(video, startMs, null))
        if (youtubeVideoId) videos.set(youtubeVideoId, video)
      }
      return videos.get(youtubeVideoId)
    }
  }
}
