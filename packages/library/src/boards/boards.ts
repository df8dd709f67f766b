import {
  boardNameKey,
  boardNameProblem,
  InputError,
  placeAt,
  type Board,
  type Clip
} from '@cuepin/core'
import type { Sqlite } from '../database/database.ts'
import { columnsOf, selectRows } from '../database/rows.ts'
import type { Edit } from '../edit.ts'
import { moveRow, placeClips, type PlaceClips } from '../places.ts'
import type { Store } from '../store.ts'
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

export function createBoards(store: Store): Boards {
  return {
    list: () => store.database.read(listBoards),
    add: (fields) => store.edit((edit) => addBoard(edit, fields)),
    edit: (id, fields) =>
      store.edit(async (edit) => {
        if (fields.name) await claimName(edit, fields.name, id)
        await edit.update('boards', await selectRows(edit.sqlite, 'boards', 'id = ?', [id]), fields)
      }),
    reorder: (id, afterId) =>
      store.edit(async (edit) =>
        moveRow(edit, 'boards', await listBoards(edit.sqlite), { id, afterId })
      ),
    runningTime: (id) => store.database.read((sqlite) => runningTime(sqlite, id)),
    placeClips: (ids, firstPlace) => store.edit((edit) => placeClips(edit, ids, firstPlace)),
    remove: (id, choice) => store.edit((edit) => removeBoard(edit, id, choice)),
    bringBack: ({ boards, clips }) =>
      store.edit(async ({ keep }) => {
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

async function addBoard(edit: Edit, fields: BoardFields): Promise<string> {
  const row = edit.newRow()
  await claimName(edit, fields.name, row.id)
  const boards = await selectRows(edit.sqlite, 'boards')
  const sortOrder = Math.max(-1, ...boards.map((board) => board.sortOrder)) + 1
  await edit.save('boards', [{ ...fields, ...row, ...placeAt(sortOrder) }])
  return row.id
}

/** Clips that are kept go on naming the board, so they are on it again if it comes back. */
async function removeBoard(
  { sqlite, remove }: Edit,
  id: string,
  choice: 'move' | 'delete'
): Promise<RemovedBoard> {
  const isShown = 'boardId = ? AND videoId IN (SELECT id FROM videos)'
  const clips = choice === 'delete' ? await selectRows(sqlite, 'clips', isShown, [id]) : []
  const boards = await selectRows(sqlite, 'boards', 'id = ?', [id])
  await remove('clips', clips)
  await remove('boards', boards)
  return { boards, clips }
}

async function claimName({ sqlite }: Edit, name: string, boardId: string): Promise<void> {
  const problem = boardNameProblem(name)
  if (problem) throw new InputError('board-name', problem)

  const others = await sqlite.query<{ name: string; deletedAt: number | null }>(
    'SELECT name, deletedAt FROM boards WHERE id != ?',
    [boardId]
  )
  for (const other of others) {
    if (boardNameKey(other.name) !== boardNameKey(name)) continue
    if (other.deletedAt === null) {
      throw new InputError('name-taken', `You already have a board named "${other.name}"`)
    }
    // The server must hear that the name is free before it meets the name again.
    await releaseDeletions(sqlite, 'boards')
  }
}
