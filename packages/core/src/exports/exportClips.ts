import { sumBy } from 'es-toolkit'
import type { FullClip } from '../model/fullClip.ts'
import { createPacer } from '../pacer.ts'
import { writeCslJson } from './cslJson.ts'
import { fileName, type FilePart, type OutputFile } from './files.ts'
import { writeMarkdown } from './markdown.ts'
import { writeObsidianZip } from './obsidian.ts'
import { writeLinkList, writeWebPage, type ShareOptions } from './sharing.ts'
import { writeCsv, writeLosslessCut, writeTimeList } from './sheetsAndLists.ts'
import { writeTimeline, type FrameRate } from './timeline.ts'

/** Each write to a phone's storage has a cost of its own, so small parts are joined up to this. */
const PART_LENGTH = 64_000

export interface ExportOptions extends ShareOptions {
  /** Says what the clips are, such as a board's name. */
  title: string
  frameRate?: FrameRate
}

interface Writer {
  extension: string
  mimeType: string
  write: (clips: AsyncIterable<FullClip>, options: ExportOptions) => AsyncIterable<FilePart>
}

const WRITERS = {
  markdown: {
    extension: 'md',
    mimeType: 'text/markdown',
    write: (clips, { title }) => writeMarkdown(clips, title)
  },
  obsidian: { extension: 'zip', mimeType: 'application/zip', write: writeObsidianZip },
  csv: { extension: 'csv', mimeType: 'text/csv', write: writeCsv },
  zotero: { extension: 'csl.json', mimeType: 'application/json', write: writeCslJson },
  timeline: {
    extension: 'otio',
    mimeType: 'application/octet-stream',
    write: (clips, { title, frameRate = '30' }) => writeTimeline(clips, title, frameRate)
  },
  losslessCut: { extension: 'segments.csv', mimeType: 'text/csv', write: writeLosslessCut },
  timeList: { extension: 'txt', mimeType: 'text/plain', write: writeTimeList },
  linkList: { extension: 'links.txt', mimeType: 'text/plain', write: writeLinkList },
  webPage: {
    extension: 'html',
    mimeType: 'text/html',
    write: (clips, options) => writeWebPage(clips, options.title, options)
  }
} satisfies Record<string, Writer>

export type ExportFormat = keyof typeof WRITERS

/** The clips are read, in the order given, only as the file's parts are asked for. */
export function exportClips(
  clips: AsyncIterable<FullClip>,
  format: ExportFormat,
  options: ExportOptions
): OutputFile {
  const { extension, mimeType, write }: Writer = WRITERS[format]
  const parts = inLargeParts(write(clips, options))
  return { name: fileName(options.title, extension), mimeType, parts }
}

async function* inLargeParts(parts: AsyncIterable<FilePart>): AsyncIterable<FilePart> {
  const pace = createPacer()
  let waiting: FilePart[] = []
  let length = 0
  for await (const part of parts) {
    waiting.push(part)
    length += part.length
    if (length < PART_LENGTH) continue
    yield joinParts(waiting)
    waiting = []
    length = 0
    await pace()
  }
  yield joinParts(waiting)
}

/** One file's parts are all text or all bytes. */
function joinParts(parts: FilePart[]): FilePart {
  const byteParts = parts.filter((part) => typeof part !== 'string')
  if (byteParts.length === 0) return parts.join('')

  const joined = new Uint8Array(sumBy(byteParts, ({ length }) => length))
  let offset = 0
  for (const bytes of byteParts) {
    joined.set(bytes, offset)
    offset += bytes.length
  }
  return joined
}
