import { z } from 'zod'
import { InputError } from '../errors.ts'
import {
  addClip,
  addUnread,
  NO_TIME,
  NOT_YOUTUBE,
  videoLinkIn,
  type ClipList,
  type ReadingSteps
} from './clipList.ts'
import { looksLikeMarkdown, markdownLines, plainLines } from './lines.ts'

const MAX_SECONDS = 3_600_000

// Pages and notes are checked one at a time, so that one bad note costs only itself.
const listSchema = z.custom<unknown[]>(Array.isArray)
const fileSchema = z.object({ data: listSchema })
const pageSchema = z.object({
  meta: z.object({ url: z.string(), title: z.string().nullish() }),
  notes: listSchema.default([])
})
const noteSchema = z.object({
  timestamp: z
    .union([z.number(), z.string().min(1)])
    .pipe(z.coerce.number<number | string>().min(0).max(MAX_SECONDS)),
  content: z.string().nullish()
})

export function* readYiNote(text: string, list: ClipList): ReadingSteps {
  const pages = pagesOf(text)
  for (const [index, json] of pages.entries()) {
    const page = pageSchema.safeParse(json).data
    if (!page) throw new InputError('damaged', `That YiNote file is damaged at video ${index + 1}`)
    const youtubeVideoId = videoLinkIn(page.meta.url)?.videoId
    const title = page.meta.title || undefined

    for (const entry of page.notes) {
      const note = noteSchema.safeParse(entry).data
      const words = asPlainText(note?.content ?? '')
      if (!note) addUnread(list, JSON.stringify(entry), NO_TIME)
      else if (!youtubeVideoId) addUnread(list, `${page.meta.url} ${words}`, NOT_YOUTUBE)
      else {
        const startMs = Math.round(note.timestamp * 1000)
        addClip(list, { youtubeVideoId, startMs, endMs: null, note: words, title }, words)
      }
      yield index / pages.length
    }
  }
}

function pagesOf(text: string): unknown[] {
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    throw new InputError(
      'damaged',
      'That file is damaged: it was cut short, or is no longer valid JSON'
    )
  }
  const file = fileSchema.safeParse(json).data
  if (!file) {
    throw new InputError(
      'foreign',
      'That JSON is not from YiNote, whose export is the one kind that Cuepin reads'
    )
  }
  return file.data
}

/** YiNote's editor takes Markdown. */
function asPlainText(content: string): string {
  if (!looksLikeMarkdown(content)) return content
  return [...markdownLines(plainLines(content))].map(({ text }) => text).join('\n')
}
