import { boardNameKey, type Backup } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'
import { readTombstones } from '../sync/tombstones.ts'

/** The backup's rows as this library takes them, given its own boards and what was deleted from it. */
export async function fitToLibrary(sqlite: Sqlite, backup: Backup): Promise<Backup> {
  const matched = await withBoardsMatchedByName(sqlite, backup)
  const isDeleted = await findDeleted(sqlite, matched)
  const stays = (row: { id: string }): boolean => !isDeleted(row)
  return {
    ...matched,
    boards: matched.boards.filter(stays),
    clips: matched.clips.filter(stays),
    summaries: matched.summaries.filter(stays),
    spokenWords: matched.spokenWords.filter(stays)
  }
}

/** The backup's clips and boards that were deleted from this library. */
export async function deletedFromLibrary(
  sqlite: Sqlite,
  backup: Backup
): Promise<Pick<Backup, 'boards' | 'clips'>> {
  const matched = await withBoardsMatchedByName(sqlite, backup)
  const isDeleted = await findDeleted(sqlite, matched)
  return { clips: matched.clips.filter(isDeleted), boards: matched.boards.filter(isDeleted) }
}

async function findDeleted(
  sqlite: Sqlite,
  { boards, clips }: Backup
): Promise<(row: { id: string }) => boolean> {
  const ids = [...boards, ...clips].map(({ id }) => id)
  const tombstones = await readTombstones(sqlite, ids)
  return ({ id }) => tombstones.has(id)
}

/** The backup with its "Thesis" filed under the library's own "Thesis", where that is another board. */
async function withBoardsMatchedByName(sqlite: Sqlite, backup: Backup): Promise<Backup> {
  const own = await selectRows(sqlite, 'boards')
  const ownIds = new Set(own.map(({ id }) => id))
  const ownIdsByName = new Map(own.map(({ id, name }) => [boardNameKey(name), id]))

  const matchingIds = new Map<string | null, string>()
  for (const { id, name } of backup.boards) {
    const ownId = ownIdsByName.get(boardNameKey(name))
    if (ownId && !ownIds.has(id)) matchingIds.set(id, ownId)
  }

  return {
    ...backup,
    boards: backup.boards.filter(({ id }) => !matchingIds.has(id)),
    clips: backup.clips.map((clip) => ({
      ...clip,
      boardId: matchingIds.get(clip.boardId) ?? clip.boardId
    }))
  }
}
