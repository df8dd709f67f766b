import { collectLines, createPacer, linesOfCues, type Cue, type TranscriptLine } from '@cuepin/core'
import { z } from 'zod'

const trackSchema = z.object({
  baseUrl: z.string(),
  languageCode: z.string(),
  /** "asr" for an automatic track, and absent from a written one. */
  kind: z.string().optional()
})

const audioTrackSchema = z.object({
  audioTrackId: z.string().optional(),
  defaultCaptionTrackIndex: z.int().optional()
})

export const tracklistSchema = z.object({
  captionTracks: z.array(trackSchema).default([]),
  audioTracks: z.array(audioTrackSchema).default([]),
  defaultAudioTrackIndex: z.int().default(0)
})

type Track = z.infer<typeof trackSchema>

/** How the id of a dubbed video's original audio track ends, as in "en-US.4". */
const ORIGINAL_AUDIO_SUFFIX = '.4'

/** Prefers the language that the video was made in, and a written track to an automatic one. */
export function chooseTrack(tracklist?: z.infer<typeof tracklistSchema>): Track | undefined {
  if (!tracklist) return undefined
  const { captionTracks, audioTracks, defaultAudioTrackIndex } = tracklist
  const automatic = captionTracks.filter(({ kind }) => kind === 'asr')
  const written = captionTracks.filter(({ kind }) => !kind)
  const audioTrack =
    audioTracks.find(({ audioTrackId }) => audioTrackId?.endsWith(ORIGINAL_AUDIO_SUFFIX)) ??
    audioTracks[defaultAudioTrackIndex]

  // A dubbed video has the spoken language in its audio track's id. In any other video, it is the
  // language of the automatic captions.
  const spokenLanguage = languageOf(audioTrack?.audioTrackId ?? automatic[0]?.languageCode)
  const isSpoken = (track: Track): boolean => languageOf(track.languageCode) === spokenLanguage
  const uploadersChoice = captionTracks[audioTrack?.defaultCaptionTrackIndex ?? 0]
  return written.find(isSpoken) ?? automatic.find(isSpoken) ?? uploadersChoice
}

/** "en" of a language code such as "en-GB", or of an audio track's id such as "en-US.4". */
function languageOf(code: string | undefined): string | undefined {
  return code?.split(/[-.]/)[0]
}

const json3Schema = z.object({ events: z.array(z.unknown()) })

/** One showing of a line. An automatic track has a segment for each word. */
const eventSchema = z.object({
  tStartMs: z.number().min(0).default(0),
  dDurationMs: z.number().default(0),
  segs: z.array(z.object({ utf8: z.string().default('') })).default([])
})

/** Reads a caption track in YouTube's json3 format. */
export async function readTrack(json: string): Promise<TranscriptLine[]> {
  const pace = createPacer()
  const track: unknown = JSON.parse(json)
  await pace()
  const { events } = json3Schema.parse(track)
  return collectLines(linesOfCues(cuesOf(events)))
}

/** Checks the events one by one, so that a long track can be read with pauses. */
function* cuesOf(events: unknown[]): Generator<Cue> {
  for (const event of events) {
    const { tStartMs, dDurationMs, segs } = eventSchema.parse(event)
    const text = segs.map(({ utf8 }) => utf8).join('')
    const startMs = Math.round(tStartMs)
    if (text.trim()) yield { startMs, endMs: startMs + dDurationMs, text }
  }
}
