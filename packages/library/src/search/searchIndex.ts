import { createPacer, noteText, storableText, UNKNOWN_VIDEO, type Table } from '@cuepin/core'
import { LIST, type Database, type Sqlite } from '../database/database.ts'
import { loadVideos } from '../videos/loadVideos.ts'
import { indexedText } from './searchTerms.ts'
import { indexTags } from './tags.ts'

// A write only marks the clips that it touches, which keeps a save or a pull quick whatever order
// their rows come in. The index catches up before each search and after each sync.

const CLIPS_PER_BATCH = 50

interface SearchableClip {
  searchId: number
  videoId: string
  note: string
  otherText: string
}

export async function markForIndexing(sqlite: Sqlite, table: Table, ids: string[]): Promise<void> {
  if (table === 'boards' || table === 'settings') return
  const isTouched = table === 'videos' ? `videoId IN ${LIST}` : `id IN ${LIST}`
  await sqlite.query(
    `INSERT OR IGNORE INTO clipsToIndex SELECT searchId FROM clips WHERE ${isTouched}`,
    [JSON.stringify(ids)]
  )
}

/** Works in batches, so that a capture never waits for a whole library to be indexed. */
export async function catchUpIndex(database: Database): Promise<void> {
  const pace = createPacer()
  while ((await database.read(markedClips)).length > 0) {
    await database.write((sqlite) => indexBatch(sqlite, pace))
    await pace()
  }
}

async function markedClips(sqlite: Sqlite): Promise<number[]> {
  const rows = await sqlite.query<{ searchId: number }>(
    `SELECT searchId FROM clipsToIndex LIMIT ${CLIPS_PER_BATCH}`
  )
  return rows.map(({ searchId }) => searchId)
}

async function indexBatch(sqlite: Sqlite, pace: () => Promise<void>): Promise<void> {
  const searchIds = await markedClips(sqlite)
  const batch = [JSON.stringify(searchIds)]
  const clips = await sqlite.query<SearchableClip>(
    `SELECT searchId, videoId, note, concat_ws(' ', summaries.text, spokenWords.text) AS otherText
     FROM clips
     LEFT JOIN summaries ON summaries.id = clips.id
     LEFT JOIN spokenWords ON spokenWords.id = clips.id
     WHERE searchId IN ${LIST}`,
    batch
  )
  const videoIds = clips.map(({ videoId }) => videoId)
  const videos = await loadVideos(sqlite, videoIds)

  const noteTexts = new Map<number, string>()
  const entries: [searchId: number, text: string][] = []
  for (const { searchId, videoId, note, otherText } of clips) {
    const { title, channel } = videos.get(videoId) ?? UNKNOWN_VIDEO
    const text = storableText(noteText(note))
    noteTexts.set(searchId, text)
    entries.push([searchId, indexedText(`${text} ${otherText} ${title} ${channel}`)])
    await pace()
  }

  await indexTags(sqlite, searchIds, noteTexts)
  await sqlite.query(`DELETE FROM clipSearch WHERE rowid IN ${LIST}`, batch)
  await sqlite.query(
    'INSERT INTO clipSearch (rowid, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(entries)]
  )
  await sqlite.query(`DELETE FROM clipsToIndex WHERE searchId IN ${LIST}`, batch)
}
