import { onOneLine, storableText } from '@cuepin/core'
import { decodeHTMLStrict } from 'entities'
import { sortBy } from 'es-toolkit'
import { z } from 'zod'
import type { Cue } from './youtube.ts'

/** One showing of a line. An automatic track has a segment for each word, with its own time. */
const eventSchema = z.object({
  tStartMs: z.number().default(0),
  dDurationMs: z.number().default(0),
  segs: z
    .array(z.object({ utf8: z.string().default(''), tOffsetMs: z.number().default(0) }))
    .default([])
})

const trackSchema = z.object({ events: z.array(eventSchema) })

const FORMATTING = /<\/?(?:[biu]|font[^<>]*)>/gi

/** "[Music]" and "♪", but neither the "list[index]" nor the "[0, 1]" of a lecture. */
const SOUNDS = /(?<![a-z\d])\[\p{L}[\p{L}\p{M} ]+\]|[♪♫]/giu

/** Reads a caption track in YouTube's json3 format. */
export function parseCues(json: unknown): Cue[] {
  const cues = sortBy(trackSchema.parse(json).events.flatMap(cuesOf), ['startMs'])
    .map((cue) => ({ ...cue, text: spokenText(cue.text) }))
    .filter(({ text }) => text !== '')

  // A line stays on screen under the next one, but by then it has been said.
  return cues.map((cue, index) => {
    const endMs = Math.min(cue.endMs, cues[index + 1]?.startMs ?? Infinity)
    return { ...cue, endMs: Math.max(endMs, cue.startMs + 1) }
  })
}

function cuesOf({ tStartMs, dDurationMs, segs }: z.infer<typeof eventSchema>): Cue[] {
  const endMs = tStartMs + dDurationMs
  const hasTimedWords = segs.some(({ tOffsetMs }) => tOffsetMs > 0)
  return hasTimedWords
    ? segs.map(({ tOffsetMs, utf8 }) => ({ startMs: tStartMs + tOffsetMs, endMs, text: utf8 }))
    : [{ startMs: tStartMs, endMs, text: segs.map(({ utf8 }) => utf8).join('') }]
}

function spokenText(shown: string): string {
  // Some tracks are escaped twice.
  const decoded = decodeHTMLStrict(decodeHTMLStrict(shown))
  return onOneLine(storableText(decoded).replace(FORMATTING, '').replace(SOUNDS, ' '))
}
