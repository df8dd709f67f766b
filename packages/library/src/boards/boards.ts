import { boardNameKey, InputError, type Board } from '@cuepin/core'
import { columnsOf, rowsById, selectRows } from '../database/rows.ts'
import type { Store } from '../store.ts'

export interface CountedBoard extends Board {
  clipCount: number
}

export type BoardFields = Pick<Board, 'name' | 'color'>

export interface Boards {
  list: () => Promise<CountedBoard[]>
  /** Gives the new board's id. */
  add: (fields: BoardFields) => Promise<string>
  edit: (id: string, fields: Partial<BoardFields>) => Promise<void>
  reorder: (idsInOrder: string[]) => Promise<void>
  /** Its clips move to "No board", or are deleted with it. */
  remove: (id: string, clips: 'move' | 'delete') => Promise<void>
}

export function createBoards(store: Store): Boards {
  return {
    list: () =>
      store.database.read((sqlite) =>
        sqlite.query<CountedBoard>(
          `SELECT ${columnsOf('boards').join()},
             (SELECT count(*) FROM clips WHERE boardId = boards.id AND deletedAt IS NULL) AS clipCount
           FROM boards WHERE deletedAt IS NULL ORDER BY sortOrder, createdAt, id`
        )
      ),

    add: (fields) =>
      store.edit(async ({ sqlite, newRow, save }) => {
        const boards = await selectRows(sqlite, 'boards')
        checkNameIsFree(fields.name, boards)
        const sortOrder = Math.max(-1, ...boards.map((board) => board.sortOrder)) + 1
        const board = { ...fields, ...newRow(), sortOrder }
        await save('boards', [board])
        return board.id
      }),

    edit: (id, fields) =>
      store.edit(async ({ sqlite, update }) => {
        if (fields.name)
          checkNameIsFree(fields.name, await selectRows(sqlite, 'boards', 'id != ?', [id]))
        await update('boards', await selectRows(sqlite, 'boards', 'id = ?', [id]), fields)
      }),

    reorder: (idsInOrder) =>
      store.edit(async ({ sqlite, update }) => {
        for (const board of (await rowsById(sqlite, 'boards', idsInOrder)).values()) {
          await update('boards', [board], { sortOrder: idsInOrder.indexOf(board.id) })
        }
      }),

    remove: (id, choice) =>
      store.edit(async ({ sqlite, update, remove }) => {
        const clips = await selectRows(
          sqlite,
          'clips',
          'boardId = ? AND videoId IN (SELECT id FROM videos)',
          [id]
        )
        if (choice === 'delete') await remove('clips', clips)
        else await update('clips', clips, { boardId: null })
        await remove('boards', await selectRows(sqlite, 'boards', 'id = ?', [id]))
      })
  }
}

function checkNameIsFree(name: string, others: Board[]): void {
  const namesake = others.find((board) => boardNameKey(board.name) === boardNameKey(name))
  if (namesake)
    throw new InputError('name-taken', `You already have a board named "${namesake.name}"`)
}
