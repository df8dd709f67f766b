import { ApiError } from '@cuepin/core'
import { Semaphore } from 'es-toolkit'

const AT_ONCE = 3
const MOST_IN_LINE = 50

type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>

/**
 * Runs only a few of a user's requests at once. Each one that waits for the user's lock holds a
 * database connection, so one user could otherwise hold them all.
 */
export function createTurns(): InTurn {
  const lines = new Map<string, { length: number; turns: Semaphore }>()

  return async (userId, work) => {
    const line = lines.get(userId) ?? { length: 0, turns: new Semaphore(AT_ONCE) }
    if (line.length >= MOST_IN_LINE) {
      throw new ApiError(503, 'too-many-requests', 'Too many requests at once. Try again shortly.')
    }

    lines.set(userId, line)
    line.length++
    await line.turns.acquire()
    try {
      return await work()
    } finally {
      line.turns.release()
      line.length--
      if (line.length === 0) lines.delete(userId)
    }
  }
}
