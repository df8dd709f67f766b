import { partition } from 'es-toolkit'
import { boardNameKey, numberedBoardName, type Board } from '../model/board.ts'
import { firstCharacters } from '../text/characters.ts'

/** No number is so long that it cuts into this much of a name. */
const STEM_CHARACTERS = 30

/**
 * The boards that must take a number to keep names unique, with their new names. A board that
 * already had its name keeps it. Names are judged once a whole push is in, so two boards can swap
 * theirs.
 */
export function renameDuplicates<Named extends Board>(before: Board[], after: Named[]): Named[] {
  const earlierKeys = new Map(before.map(({ id, name }) => [id, boardNameKey(name)]))
  const [settled, newlyNamed] = partition(
    after,
    ({ id, name }) => earlierKeys.get(id) === boardNameKey(name)
  )

  const takenKeys = new Set(settled.map(({ name }) => boardNameKey(name)))
  // Each duplicate counts on from the last. A thousand that all began at 2 would take seconds.
  const lastNumbers = new Map<string, number>()
  const renamed: Named[] = []

  for (const board of newlyNamed) {
    const stem = boardNameKey(firstCharacters(board.name, STEM_CHARACTERS))
    let number = lastNumbers.get(stem) ?? 1
    let { name } = board
    while (takenKeys.has(boardNameKey(name))) name = numberedBoardName(board.name, ++number)

    lastNumbers.set(stem, number)
    takenKeys.add(boardNameKey(name))
    if (name !== board.name) renamed.push({ ...board, name })
  }
  return renamed
}
