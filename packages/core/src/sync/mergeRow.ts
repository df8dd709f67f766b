import type { Clip } from '../model/clip.ts'
import type { SpokenWords } from '../model/spokenWords.ts'
import type { Summary } from '../model/summary.ts'
import { fillVideoGaps, type Video } from '../model/video.ts'
import { CLIP_ATTACHMENTS, upsertOf, type Change, type Row, type Table } from './change.ts'

const MERGES: { [T in Table]: (held: Row<T>, incoming: Row<T>) => Row<T> } = {
  settings: later,
  boards: later,
  videos: mergeVideos,
  clips: mergeClips,
  summaries: mergeSummaries,
  spokenWords: mergeSpokenWords
}

/** The version of a row that stands once the incoming one has met the one that the server holds. */
export function mergeRow(held: Change | undefined, incoming: Change): Change {
  if (!held) return incoming
  if (held.op === 'upsert' && incoming.op === 'upsert') {
    return mergeLiving(held.table, held.payload, incoming.payload)
  }
  // Such a row was erased with its clip, and it is the clip that decides whether it may return.
  if (CLIP_ATTACHMENTS.includes(held.table)) return incoming
  return later(held.payload, incoming.payload) === held.payload ? held : incoming
}

function mergeLiving<T extends Table>(table: T, held: Row<T>, incoming: Row<T>): Change {
  return upsertOf(table, MERGES[table](held, incoming))
}

/** On a tie the held version stays, so that a push can be repeated. */
function later<Version extends { updatedAt: number }>(held: Version, incoming: Version): Version {
  return incoming.updatedAt > held.updatedAt ? incoming : held
}

function mergeVideos(held: Video, incoming: Video): Video {
  return [held, incoming].reduce(fillVideoGaps, later(held, incoming))
}

function mergeClips(held: Clip, incoming: Clip): Clip {
  const { note, noteUpdatedAt } = incoming.noteUpdatedAt > held.noteUpdatedAt ? incoming : held
  return { ...later(held, incoming), note, noteUpdatedAt }
}

function mergeSummaries(held: Summary, incoming: Summary): Summary {
  return held.text === null ? incoming : later(held, incoming)
}

function mergeSpokenWords(held: SpokenWords, incoming: SpokenWords): SpokenWords {
  if (held.source === incoming.source) return later(held, incoming)
  const pasted = held.source === 'pasted' ? held : incoming
  return pasted.text.trim() ? pasted : later(held, incoming)
}
