import { FAILSAFE_SCHEMA, load } from 'js-yaml'
import { z } from 'zod'
import { InputError } from '../errors.ts'
import { AFTER_THE_NOTE } from '../exports/markdown.ts'
import {
  addClip,
  addUnread,
  NO_TIME,
  videoLinkIn,
  type ClipList,
  type ListedClip,
  type ReadingSteps
} from './clipList.ts'
import { markdownLines, plainLines, splitFrontMatter, type Line } from './lines.ts'
import { findTimes } from './timesInLine.ts'

/** "### 1:10–2:05", with or without a timed link. */
const CLIP_HEADING = /^### (?:[\d:.]+–[\d:.]+|\[[\d:.]+–[\d:.]+\]\(https:\/\/youtu\.be\/\S+\)) *$/m
/** Such as "**Summary:**". The spoken words' label is inside a quote. */
const LABEL = new RegExp(`^(?:> )?${AFTER_THE_NOTE.source}`)
/** The end of a byline such as "Harbour School · 5 March 2024". */
const UPLOAD_DATE = /(?:^| · )\d\d? [A-Z][a-z]+ \d{4}$/

const namesSchema = z.object({ title: z.string().optional(), channel: z.string().optional() })

type VideoNames = z.infer<typeof namesSchema>

export function isOwnMarkdown(head: string): boolean {
  return CLIP_HEADING.test(head)
}

/** Reads what the Markdown and Obsidian exports write. A time inside a note is no clip here. */
export function* readOwnMarkdown(text: string, list: ClipList): ReadingSteps {
  const { frontMatter, body } = splitFrontMatter(text)
  let names = namesIn(frontMatter)
  let open: { clip: ListedClip; heading: string } | undefined
  let expected: 'byline' | 'clip' | 'note' | 'extras' = 'clip'

  function closeClip(): void {
    if (open) addClip(list, open.clip, open.heading)
    open = undefined
  }

  for (const line of markdownLines(withBareLabels(plainLines(body)))) {
    const clip = clipOfHeading(line)
    if (clip) {
      closeClip()
      open = { clip: { ...clip, ...names }, heading: line.text }
      expected = 'note'
    } else if (line.headingLevel && line.headingLevel < 3) {
      closeClip()
      names = { title: line.text }
      expected = 'byline'
    } else if (expected === 'byline') {
      names = { ...names, channel: line.text.replace(UPLOAD_DATE, '') || undefined }
      expected = 'clip'
    } else if (LABEL.test(line.source ?? '')) {
      expected = 'extras'
    } else if (expected === 'note' && open) {
      open.clip.note += `${line.text}\n`
    } else if (expected === 'clip') {
      addUnread(list, line.text, NO_TIME)
    }
    yield line.done
  }
  closeClip()
}

/** Spoken words and summaries are most of a file and are not imported, so they are not parsed. */
function* withBareLabels(sourceLines: Iterable<Line>): Iterable<Line> {
  for (const line of sourceLines) yield { ...line, text: LABEL.exec(line.text)?.[0] ?? line.text }
}

function clipOfHeading({ text, headingLevel }: Line): ListedClip | null {
  const [time] = headingLevel === 3 ? findTimes(text, []) : []
  if (time?.from !== 0) return null
  const youtubeVideoId = time.to < text.length ? (videoLinkIn(text)?.videoId ?? null) : null
  return { youtubeVideoId, startMs: time.startMs, endMs: time.endMs, note: '' }
}

function namesIn(frontMatter: string): VideoNames {
  try {
    return namesSchema.safeParse(load(frontMatter, { schema: FAILSAFE_SCHEMA })).data ?? {}
  } catch {
    throw new InputError(
      'damaged',
      'That note is damaged: its front matter is no longer valid YAML'
    )
  }
}
