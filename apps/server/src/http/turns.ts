import { ApiError } from '@cuepin/core'
import { Semaphore } from 'es-toolkit'

const AT_ONCE = 3
const MOST_IN_LINE = 50
/** A turn stays taken after its reply, for a fifth of a second after the largest body. */
const BODY_BYTES_PER_PAUSE_MS = 20_000

type InTurn = <Result>(
  userId: string,
  bodyBytes: number,
  work: () => Promise<Result>
) => Promise<Result>

/**
 * Runs only a few of a user's requests at once, with a pause after a large one. One user could
 * otherwise hold every database connection while waiting for their lock, or keep the server reading.
 */
export function createTurns(): InTurn {
  const lines = new Map<string, { length: number; turns: Semaphore }>()

  return async (userId, bodyBytes, work) => {
    const line = lines.get(userId) ?? { length: 0, turns: new Semaphore(AT_ONCE) }
    if (line.length >= MOST_IN_LINE) {
      throw new ApiError(503, 'too-many-requests', 'Too many requests at once. Try again shortly.')
    }

    const leaveLine = (): void => {
      line.turns.release()
      line.length--
      if (line.length === 0) lines.delete(userId)
    }

    lines.set(userId, line)
    line.length++
    await line.turns.acquire()
    try {
      return await work()
    } finally {
      const pauseMs = Math.floor(bodyBytes / BODY_BYTES_PER_PAUSE_MS)
      if (pauseMs > 0) setTimeout(leaveLine, pauseMs)
      else leaveLine()
    }
  }
}
