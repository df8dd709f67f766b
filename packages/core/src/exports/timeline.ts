import { clipLink } from '../citations/citeClip.ts'
import type { FullClip } from '../model/fullClip.ts'
import { videoTitle } from '../model/video.ts'
import { videoFileName } from './files.ts'
import { noteAsPlainText, noteLabel } from './noteAsPlainText.ts'

export const FRAME_RATES = ['23.976', '24', '25', '29.97', '30', '50', '59.94', '60'] as const

export type FrameRate = (typeof FRAME_RATES)[number]

/** An OpenTimelineIO file: the clips end to end, on one video track and one audio track. */
export async function* writeTimeline(
  clips: AsyncIterable<FullClip>,
  title: string,
  frameRate: FrameRate
): AsyncIterable<string> {
  const rate = framesPerSecond(frameRate)
  yield `{"OTIO_SCHEMA":"Timeline.1","name":${JSON.stringify(title)},`
  yield `"global_start_time":${JSON.stringify(rationalTime(0, rate))},`
  yield '"tracks":{"OTIO_SCHEMA":"Stack.1","name":"tracks","children":[\n'

  yield trackOpening('Video')
  const audioClips: string[] = []
  for await (const clip of clips) {
    const separator = audioClips.length > 0 ? ',\n' : ''
    const item = timelineClip(clip, rate)
    yield separator + JSON.stringify({ ...item, markers: noteMarkers(clip, rate) })
    audioClips.push(separator + JSON.stringify(item))
  }
  yield `\n]},\n${trackOpening('Audio')}`
  yield* audioClips
  yield '\n]}\n]}}\n'
}

/** The rates with a fraction are short for 24,000 ÷ 1,001 and so on. */
function framesPerSecond(frameRate: FrameRate): number {
  const rate = Number(frameRate)
  return Number.isInteger(rate) ? rate : (Math.round(rate) * 1000) / 1001
}

function trackOpening(kind: 'Video' | 'Audio'): string {
  return `{"OTIO_SCHEMA":"Track.1","name":"${kind} 1","kind":"${kind}","children":[\n`
}

function timelineClip(clip: FullClip, rate: number): object {
  const { video } = clip
  const start = frameAt(clip.startMs, rate)
  // Every clip of a video names the same file, so one relink serves them all.
  const sourceName = videoFileName(video, 'mp4')
  const source = {
    OTIO_SCHEMA: 'ExternalReference.1',
    name: sourceName,
    target_url: sourceName,
    available_range: video.durationMs && frameRange(0, frameAt(video.durationMs, rate), rate)
  }
  return {
    OTIO_SCHEMA: 'Clip.2',
    name: videoTitle(video),
    metadata: { cuepin: { link: clipLink(clip) } },
    source_range: frameRange(start, frameAt(clip.endMs, rate) - start, rate),
    media_references: { DEFAULT_MEDIA: source },
    active_media_reference_key: 'DEFAULT_MEDIA'
  }
}

function noteMarkers({ note, startMs }: FullClip, rate: number): object[] {
  if (!note) return []
  return [
    {
      OTIO_SCHEMA: 'Marker.2',
      name: noteLabel(note),
      comment: noteAsPlainText(note),
      color: 'BLUE',
      marked_range: frameRange(frameAt(startMs, rate), 0, rate)
    }
  ]
}

function frameAt(ms: number, rate: number): number {
  return Math.round((ms / 1000) * rate)
}

function rationalTime(value: number, rate: number): object {
  return { OTIO_SCHEMA: 'RationalTime.1', rate, value }
}

function frameRange(start: number, length: number, rate: number): object {
  return {
    OTIO_SCHEMA: 'TimeRange.1',
    start_time: rationalTime(start, rate),
    duration: rationalTime(length, rate)
  }
}
