import type { Backup } from '@cuepin/core'
import { chunk, uniq, uniqBy } from 'es-toolkit'

/** Even with the longest spoken words, this many clips fit in one of the extension's 64 MB messages. */
export const CLIPS_PER_PART = 100

/** First the settings and boards. Then the clips, each in one part with every row that it needs. */
export function splitBackup(backup: Backup): Backup[] {
  const { settings, boards } = backup
  const findVideos = finderOf(backup.videos)
  const findBoards = finderOf(boards)
  const findSummaries = finderOf(backup.summaries)
  const findSpokenWords = finderOf(backup.spokenWords)

  return [
    { settings, boards, videos: [], clips: [], summaries: [], spokenWords: [] },
    ...chunk(backup.clips, CLIPS_PER_PART).map((clips) => ({
      settings: [],
      videos: findVideos(clips.map(({ videoId }) => videoId)),
      boards: findBoards(clips.flatMap(({ boardId }) => boardId ?? [])),
      clips,
      summaries: findSummaries(clips.map(({ id }) => id)),
      spokenWords: findSpokenWords(clips.map(({ id }) => id))
    }))
  ]
}

export function joinBackup(parts: Backup[]): Backup {
  const eachOnce = <Item extends { id: string }>(rowsOf: (part: Backup) => Item[]): Item[] =>
    uniqBy(parts.flatMap(rowsOf), ({ id }) => id)

  return {
    settings: eachOnce((part) => part.settings),
    videos: eachOnce((part) => part.videos),
    boards: eachOnce((part) => part.boards),
    clips: eachOnce((part) => part.clips),
    summaries: eachOnce((part) => part.summaries),
    spokenWords: eachOnce((part) => part.spokenWords)
  }
}

function finderOf<Item extends { id: string }>(rows: Item[]): (ids: string[]) => Item[] {
  const byId = new Map(rows.map((row) => [row.id, row]))
  return (ids) => uniq(ids).flatMap((id) => byId.get(id) ?? [])
}
