import { boardNameKey, type Backup } from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

/** When each clip or board that is now gone was deleted, by its id. */
export type DeletionTimes = Map<string, number>

export async function readDeletionTimes(sqlite: Sqlite): Promise<DeletionTimes> {
  const rows = await sqlite.query<{ id: string; deletedAt: number }>(
    `SELECT id, deletedAt FROM deletedIds
     WHERE id NOT IN (SELECT id FROM clips) AND id NOT IN (SELECT id FROM boards)
     UNION ALL SELECT rowId, payload ->> 'updatedAt' FROM outbox WHERE op = 'delete'`
  )
  return new Map(rows.map(({ id, deletedAt }) => [id, deletedAt]))
}

/** The backup without the rows that were deleted from this library. */
export function withoutDeleted(backup: Backup, deleted: DeletionTimes): Backup {
  const stays = ({ id }: { id: string }): boolean => !deleted.has(id)
  return {
    ...backup,
    boards: backup.boards.filter(stays),
    clips: backup.clips.filter(stays),
    summaries: backup.summaries.filter(stays),
    spokenWords: backup.spokenWords.filter(stays)
  }
}

/** The backup with its deleted clips, and their boards, stamped as edits later than the deletion. */
export function withDeletedBroughtBack(backup: Backup, deleted: DeletionTimes): Backup {
  const neededBoards = new Set(
    backup.clips.filter(({ id }) => deleted.has(id)).map(({ boardId }) => boardId)
  )
  const boards = backup.boards.filter(({ id }) => !deleted.has(id) || neededBoards.has(id))

  function broughtBack<Item extends { id: string; updatedAt: number }>(row: Item): Item {
    const deletedAt = deleted.get(row.id)
    return deletedAt === undefined
      ? row
      : { ...row, updatedAt: Math.max(row.updatedAt, deletedAt + 1) }
  }
  return { ...backup, boards: boards.map(broughtBack), clips: backup.clips.map(broughtBack) }
}

/** The backup with its "Thesis" filed under the library's own "Thesis", where that is another board. */
export async function withBoardsMatchedByName(sqlite: Sqlite, backup: Backup): Promise<Backup> {
  const own = await selectRows(sqlite, 'boards')
  const ownIds = new Set(own.map(({ id }) => id))
  const ownIdsByName = new Map(own.map(({ id, name }) => [boardNameKey(name), id]))
  const matches = new Map(
    backup.boards
      .filter(({ id }) => !ownIds.has(id))
      .map(({ id, name }) => [id, ownIdsByName.get(boardNameKey(name))])
  )

  return {
    ...backup,
    boards: backup.boards.filter(({ id }) => !matches.get(id)),
    clips: backup.clips.map((clip) => ({
      ...clip,
      boardId: matches.get(clip.boardId ?? '') ?? clip.boardId
    }))
  }
}
