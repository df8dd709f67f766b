import {
  boardNameProblem,
  boardNamesLookAlike,
  InputError,
  placeAt,
  type Board,
  type Clip
} from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { columnsOf, selectRows } from '../database/rows.ts'
import type { EditTransaction } from '../edit.ts'
import { moveRow, placeClips, type PlaceClips } from '../places.ts'
import type { LibraryContext } from '../context.ts'
import { releaseDeletions } from '../sync/outbox.ts'

export interface CountedBoard extends Board {
  clipCount: number
}

export type BoardFields = Pick<Board, 'name' | 'color'>

/** What deleting a board removed. */
export interface RemovedBoard {
  boards: Board[]
  clips: Clip[]
}

export interface Boards {
  list: () => Promise<CountedBoard[]>
  /** Gives the new board's id. */
  add: (fields: BoardFields) => Promise<string>
  edit: (id: string, fields: Partial<BoardFields>) => Promise<void>
  /** Puts a board after another, or first. */
  reorder: (id: string, afterId: string | null) => Promise<void>
  /** How long its clips play for, in milliseconds. */
  runningTime: (id: string) => Promise<number>
  /** One step of `arrangeClips`. */
  placeClips: PlaceClips
  /** Its clips show under "No board", or are deleted with it. Undo hands the result to `bringBack`. */
  remove: (id: string, clips: 'move' | 'delete') => Promise<RemovedBoard>
  bringBack: (removed: RemovedBoard) => Promise<void>
}

export function createBoards(context: LibraryContext): Boards {
  return {
    list: () => context.database.read(listBoards),
    add: (fields) => context.edit((tx) => addBoard(tx, fields)),
    edit: (id, fields) =>
      context.edit(async (tx) => {
        if (fields.name) await claimName(tx, fields.name, id)
        await tx.update('boards', await selectRows(tx.sqlite, 'boards', 'id = ?', [id]), fields)
      }),
    reorder: (id, afterId) =>
      context.edit(async (tx) =>
        moveRow(tx, 'boards', await listBoards(tx.sqlite), { id, afterId })
      ),
    runningTime: (id) => context.database.read((sqlite) => runningTime(sqlite, id)),
    placeClips: (ids, firstPlace) => context.edit((tx) => placeClips(tx, ids, firstPlace)),
    remove: (id, choice) => context.edit((tx) => removeBoard(tx, id, choice)),
    bringBack: ({ boards, clips }) =>
      context.edit(async ({ keep }) => {
        await keep('boards', boards)
        await keep('clips', clips)
      })
  }
}

function listBoards(sqlite: Sqlite): Promise<CountedBoard[]> {
  return sqlite.query<CountedBoard>(
    `SELECT ${columnsOf('boards').join()},
       (SELECT count(*) FROM clips WHERE boardId = boards.id AND deletedAt IS NULL) AS clipCount
     FROM boards WHERE deletedAt IS NULL ORDER BY sortOrder, sortRank, createdAt, id`
  )
}

async function runningTime(sqlite: Sqlite, boardId: string): Promise<number> {
  const [row] = await sqlite.query<{ ms: number | null }>(
    'SELECT sum(endMs - startMs) AS ms FROM clips WHERE boardId = ? AND deletedAt IS NULL',
    [boardId]
  )
  return row?.ms ?? 0
}

async function addBoard(tx: EditTransaction, fields: BoardFields): Promise<string> {
  const row = tx.newRow()
  await claimName(tx, fields.name, row.id)
  const boards = await selectRows(tx.sqlite, 'boards')
  const sortOrder = Math.max(-1, ...boards.map((board) => board.sortOrder)) + 1
  await tx.save('boards', [{ ...fields, ...row, ...placeAt(sortOrder) }])
  return row.id
}

/** Clips that are kept go on naming the board, so they are on it again if it comes back. */
async function removeBoard(
  { sqlite, remove }: EditTransaction,
  id: string,
  choice: 'move' | 'delete'
): Promise<RemovedBoard> {
  // A clip whose video has not synced yet is in no list, so the person has not chosen to delete it.
  const isShown = 'boardId = ? AND videoId IN (SELECT id FROM videos)'
  const clips = choice === 'delete' ? await selectRows(sqlite, 'clips', isShown, [id]) : []
  const boards = await selectRows(sqlite, 'boards', 'id = ?', [id])
  await remove('clips', clips)
  await remove('boards', boards)
  return { boards, clips }
}

async function claimName(
  { sqlite }: EditTransaction,
  name: string,
  boardId: string
): Promise<void> {
  const problem = boardNameProblem(name)
  if (problem) throw new InputError('board-name', problem)

  const others = await sqlite.query<{ name: string; deletedAt: number | null }>(
    'SELECT name, deletedAt FROM boards WHERE id != ?',
    [boardId]
  )
  for (const other of others) {
    if (!boardNamesLookAlike(other.name, name)) continue
    if (other.deletedAt === null) {
      throw new InputError('name-taken', `You already have a board named "${other.name}"`)
    }
    // A deleted board of this name is still held back for Undo. Its deletion is sent now, or the
    // server would find two boards with one name.
    await releaseDeletions(sqlite, 'boards')
  }
}
