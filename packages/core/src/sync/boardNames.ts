import { partition } from 'es-toolkit'
import { boardNameKey, freeBoardName, type Board } from '../model/board.ts'

/**
 * The boards that must take a number to keep names unique. A board that already had its name keeps
 * it. Names are judged once a whole push is in, so two boards can swap theirs.
 */
export function renameNamesakes(before: Board[], after: Board[]): Board[] {
  const earlierKeys = new Map(before.map(({ id, name }) => [id, boardNameKey(name)]))
  const [settled, newlyNamed] = partition(
    after,
    ({ id, name }) => earlierKeys.get(id) === boardNameKey(name)
  )

  const takenKeys = new Set(settled.map(({ name }) => boardNameKey(name)))
  return newlyNamed.flatMap((board) => {
    const name = freeBoardName(board.name, takenKeys)
    takenKeys.add(boardNameKey(name))
    return name === board.name ? [] : { ...board, name }
  })
}
