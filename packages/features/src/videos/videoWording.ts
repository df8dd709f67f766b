import {
  firstCharacters,
  formatTime,
  formatUploadDate,
  noteText,
  onOneLine,
  type FullClip,
  type ShownVideo
} from '@cuepin/core'
import { compact } from 'es-toolkit'

const HEADING_CHARACTERS = 120

export const VIDEO_IS_GONE = {
  title: 'This video is gone',
  message: 'It is no longer in your library.'
}

export const NO_CLIPS_OF_VIDEO = 'No clips yet. Use Clip here, or select lines of the transcript.'

export const TRANSCRIPT_LABELS = {
  search: 'Search the transcript',
  follow: 'Follow the video',
  stopSelecting: 'Stop selecting lines'
}

export type VideoView = 'clips' | 'transcript'

export function videoTabs(clipCount: number): { value: VideoView; label: string }[] {
  return [
    { value: 'clips', label: `Clips (${clipCount})` },
    { value: 'transcript', label: 'Transcript' }
  ]
}

/** "Open Physics · 45:10 · 5 Mar 2024". */
export function videoFactsLine({ channel, durationMs, uploadedOn }: ShownVideo): string {
  const facts = compact([
    // The left-to-right marks keep an Arabic name from reordering the numbers after it.
    channel && `\u200e${channel}\u200e`,
    durationMs && formatTime(durationMs),
    uploadedOn && formatUploadDate(uploadedOn, 'd\u00a0MMM\u00a0y')
  ])
  return facts.join(' · ')
}

/** What tells a clip from the others of its video: its note, or else its first words. */
export function clipHeading({ note, spokenWords }: FullClip): { text: string; isNote: boolean } {
  const written = onOneLine(noteText(note))
  if (written) return { text: firstCharacters(written, HEADING_CHARACTERS), isNote: true }

  const spoken = onOneLine(firstCharacters(spokenWords?.text ?? '', HEADING_CHARACTERS))
  return { text: spoken ? `“${spoken}”` : 'No note', isNote: false }
}
