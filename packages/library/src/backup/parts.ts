import type { Backup, Clip } from '@cuepin/core'
import { chunk, uniq, uniqBy } from 'es-toolkit'

// A part must fit in one of the extension's messages, which hold 64 MB.
const MAX_PART_LENGTH = 20_000_000
/** This many fit even with the longest spoken words. */
export const CLIPS_PER_SMALL_PART = 100
/** Writing is much faster in few transactions. */
export const CLIPS_PER_LARGE_PART = 500

/** First the settings and boards. Then the clips, each in one part with every row that it needs. */
export function splitBackup(backup: Backup): Backup[] {
  const { settings, boards } = backup
  const findVideos = finderOf(backup.videos)
  const findBoards = finderOf(boards)
  const findSummaries = finderOf(backup.summaries)
  const findSpokenWords = finderOf(backup.spokenWords)

  const partOf = (clips: Clip[]): Backup => ({
    settings: [],
    videos: findVideos(clips.map(({ videoId }) => videoId)),
    boards: findBoards(clips.flatMap(({ boardId }) => boardId ?? [])),
    clips,
    summaries: findSummaries(clips.map(({ id }) => id)),
    spokenWords: findSpokenWords(clips.map(({ id }) => id))
  })

  const clipParts = chunk(backup.clips, CLIPS_PER_LARGE_PART).flatMap((clips) => {
    const part = partOf(clips)
    const fits = JSON.stringify(part).length <= MAX_PART_LENGTH
    return fits ? [part] : chunk(clips, CLIPS_PER_SMALL_PART).map(partOf)
  })
  return [{ ...partOf([]), settings, boards }, ...clipParts]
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
