import { boardNameKey, type Backup } from '@cuepin/core'
import { LIST, type Sqlite } from '../database/database.ts'
import { selectRows } from '../database/rows.ts'

/** When each clip or board that is now gone was deleted, by its id. */
type DeletionTimes = Map<string, number>

/** The backup's rows as this library takes them, given its own boards and what was deleted from it. */
export async function fitToLibrary(
  sqlite: Sqlite,
  backup: Backup,
  bringBackDeleted: boolean
): Promise<Backup> {
  const matched = await withBoardsMatchedByName(sqlite, backup)
  const deleted = await readDeletionTimes(sqlite, matched)
  return bringBackDeleted
    ? withDeletedBroughtBack(matched, deleted)
    : withoutDeleted(matched, deleted)
}

/** A deletion is in the outbox until it has synced, and among the deleted ids from then on. */
async function readDeletionTimes(sqlite: Sqlite, backup: Backup): Promise<DeletionTimes> {
  const times: DeletionTimes = new Map()
  for (const table of ['clips', 'boards'] as const) {
    const ids = JSON.stringify(backup[table].map(({ id }) => id))
    const rows = await sqlite.query<{ id: string; deletedAt: number }>(
      `SELECT id, deletedAt FROM deletedIds
       WHERE id IN ${LIST} AND id NOT IN (SELECT id FROM ${table})
       UNION ALL SELECT rowId, payload ->> 'updatedAt' FROM outbox
       WHERE "table" = ? AND rowId IN ${LIST} AND op = 'delete'`,
      [ids, table, ids]
    )
    for (const { id, deletedAt } of rows) times.set(id, deletedAt)
  }
  return times
}

/** The backup without the rows that were deleted from this library. */
function withoutDeleted(backup: Backup, deleted: DeletionTimes): Backup {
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
function withDeletedBroughtBack(backup: Backup, deleted: DeletionTimes): Backup {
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
async function withBoardsMatchedByName(sqlite: Sqlite, backup: Backup): Promise<Backup> {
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
