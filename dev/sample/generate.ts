import {
  derivedId,
  NO_CORRECTIONS,
  noteFromText,
  packLines,
  placeAt,
  timeOrderedId,
  TRANSCRIPT_SECTION_MS,
  upsertOf,
  withPartTimes,
  youtubeRowId,
  type Board,
  type Change,
  type Clip,
  type Video
} from '@cuepin/core'
import { base, en, Faker } from '@faker-js/faker'
import { keyBy, range } from 'es-toolkit'

export interface LibraryShape {
  clipCount: number
  seed: number
  /** Gives every clip its spoken words and a summary. */
  withWords?: boolean
  /** Gives the first video a link and a transcript of this length. */
  transcriptMinutes?: number
}

const BOARD_COUNT = 8
const CLIPS_PER_VIDEO = 5
const WORDS_PER_SECOND = 2.5
const LINE_MS = 3000
const TRANSCRIBED_VIDEO = 'Generated01'
const FIRST_DAY = Date.UTC(2024, 0, 1)
// About half of all speech is a few short words, which are also the slowest to search for.
const COMMON_WORDS = 'the of and to a in is that it you this we so for with'.split(' ')
const OTHER_SCRIPTS = ['量子力学入門', '线性代数的本质', 'محاضرة', 'Лекция', 'Résumé', '강의']

/** The rows of a made-up library of any size. The same seed gives the same rows. */
export function generateLibrary({
  clipCount,
  seed,
  withWords,
  transcriptMinutes = 0
}: LibraryShape): Change[] {
  const faker = new Faker({ locale: [en, base], seed })
  const boards = Array.from({ length: BOARD_COUNT }, (_, index) => makeBoard(faker, index))
  const videos = Array.from({ length: Math.ceil(clipCount / CLIPS_PER_VIDEO) }, () =>
    makeVideo(faker)
  )
  const transcript = transcriptMinutes > 0 ? makeTranscript(faker, transcriptMinutes) : []
  if (videos[0] && transcript.length > 0) videos[0].youtubeVideoId = TRANSCRIBED_VIDEO
  const clips = Array.from({ length: clipCount }, (_, index) =>
    makeClip(faker, index, videos, boards)
  )

  const videosById = keyBy(videos, ({ id }) => id)

  return [
    ...boards.map((board) => upsertOf('boards', withPartTimes('boards', board))),
    ...videos.map((video) => upsertOf('videos', withPartTimes('videos', video))),
    ...videos.flatMap(makeYouTubeVideo),
    ...clips.map((clip) => upsertOf('clips', withPartTimes('clips', clip))),
    ...transcript,
    ...(withWords
      ? clips.flatMap((clip) => makeWordsAndSummary(faker, clip, videosById[clip.videoId]))
      : [])
  ]
}

function makeBoard(faker: Faker, sortOrder: number): Board {
  const name = `${faker.word.noun()} ${sortOrder + 1}`
  return { ...newRow(faker, 0), name, color: faker.color.rgb(), ...placeAt(sortOrder) }
}

function makeVideo(faker: Faker): Video {
  const prefix = faker.datatype.boolean(0.2) ? faker.helpers.arrayElement(OTHER_SCRIPTS) : ''
  return {
    ...newRow(faker, 0),
    youtubeVideoId: faker.datatype.boolean(0.9) ? faker.string.alphanumeric(11) : null,
    title: `${prefix} ${speech(faker, faker.number.int({ min: 4, max: 12 }))}`.trim(),
    channel: faker.word.words(2),
    durationMs: faker.number.int({ min: 3_700_000, max: 10_800_000 }),
    uploadedOn: null,
    ...NO_CORRECTIONS,
    origin: 'capture'
  }
}

function makeYouTubeVideo({ youtubeVideoId, origin, createdAt, ...video }: Video): Change[] {
  if (!youtubeVideoId) return []
  const row = { ...video, id: youtubeRowId(youtubeVideoId), youtubeVideoId }
  return [upsertOf('youtubeVideos', withPartTimes('youtubeVideos', row))]
}

function makeClip(faker: Faker, index: number, videos: Video[], boards: Board[]): Clip {
  const row = newRow(faker, index)
  const startMs = faker.number.int(3_600_000)
  // The first board is the large one, so that it fills a page even in a small library.
  const board = faker.datatype.boolean() ? boards[0] : faker.helpers.arrayElement([...boards, null])
  return {
    ...row,
    ...placeAt(row.createdAt),
    // The first clips take one video each, so that none is left without a clip.
    videoId: (videos[index] ?? faker.helpers.arrayElement(videos)).id,
    boardId: board?.id ?? null,
    startMs,
    endMs: startMs + faker.number.int({ min: 15_000, max: 90_000 }),
    note: noteFromText(speech(faker, faker.number.int(30))),
    source: 'bubble'
  }
}

function makeWordsAndSummary(
  faker: Faker,
  { id, startMs, endMs, updatedAt }: Clip,
  video: Video | undefined
): Change[] {
  // A library erases words that name another link than their clip's.
  const youtubeVideoId = video?.youtubeVideoId ?? null
  const row = { id, youtubeVideoId, startMs, endMs, errorCode: null, updatedAt }
  const spoken = speech(faker, Math.round(((endMs - startMs) / 1000) * WORDS_PER_SECOND))
  return [
    upsertOf('spokenWords', { ...row, text: spoken, source: 'captions', clearedAt: 0 }),
    upsertOf('summaries', {
      ...row,
      status: 'ready',
      wordsHash: null,
      text: speech(faker, 60),
      model: 'generated',
      createdAt: updatedAt
    })
  ]
}

function makeTranscript(faker: Faker, minutes: number): Change[] {
  return range(0, minutes * 60_000, TRANSCRIPT_SECTION_MS).map((sectionMs) => {
    const lines = range(sectionMs, sectionMs + TRANSCRIPT_SECTION_MS, LINE_MS).map((startMs) => ({
      startMs,
      text: speech(faker, Math.round((LINE_MS / 1000) * WORDS_PER_SECOND))
    }))
    return upsertOf('transcripts', {
      id: derivedId('transcript', TRANSCRIBED_VIDEO, sectionMs),
      youtubeVideoId: TRANSCRIBED_VIDEO,
      startMs: sectionMs,
      source: 'captions',
      lines: packLines(lines),
      updatedAt: FIRST_DAY
    })
  })
}

function newRow(faker: Faker, minute: number): Pick<Clip, 'id' | 'createdAt' | 'updatedAt'> {
  const createdAt = FIRST_DAY + minute * 60_000
  return { id: timeOrderedId(createdAt, faker.string.uuid()), createdAt, updatedAt: createdAt }
}

function speech(faker: Faker, wordCount: number): string {
  const nouns = en.word?.noun ?? []
  const words: string[] = []
  while (words.length < wordCount) {
    const isCommon = faker.datatype.boolean()
    words.push(faker.helpers.arrayElement(isCommon ? COMMON_WORDS : nouns))
  }
  return words.join(' ')
}
