import { ApiError } from '@cuepin/core'
import { Semaphore } from 'es-toolkit'

const MAX_RUNNING = 3
const MAX_UNANSWERED = 50
/** This makes the pause after the largest push a fifth of a second. */
const BODY_BYTES_PER_PAUSE_MS = 20_000

interface Queue {
  /** How many requests are running or waiting. */
  unanswered: number
  slots: Semaphore
}

interface RequestQueues {
  /** Runs `work` once one of the user's slots is free. Throws a 503 if their queue is full. */
  run: <Result>(userId: string, bodyBytes: number, work: () => Promise<Result>) => Promise<Result>
}

/**
 * Runs only a few of a user's requests at once, with a pause after a large one. One user could
 * otherwise hold every database connection while waiting for their lock, or keep the server reading.
 */
export function createRequestQueues(): RequestQueues {
  const queueByUser = new Map<string, Queue>()

  function join(userId: string): Queue {
    const queue = queueByUser.get(userId) ?? { unanswered: 0, slots: new Semaphore(MAX_RUNNING) }
    if (queue.unanswered >= MAX_UNANSWERED) {
      throw new ApiError(503, 'too-many-requests', 'Too many requests at once. Try again shortly.')
    }
    queue.unanswered++
    queueByUser.set(userId, queue)
    return queue
  }

  function leave(userId: string, queue: Queue): void {
    queue.slots.release()
    queue.unanswered--
    if (queue.unanswered === 0) queueByUser.delete(userId)
  }

  return {
    run: async (userId, bodyBytes, work) => {
      const queue = join(userId)
      await queue.slots.acquire()
      try {
        return await work()
      } finally {
        // The reply goes out now. The pause delays only the user's next request.
        const pauseMs = Math.floor(bodyBytes / BODY_BYTES_PER_PAUSE_MS)
        if (pauseMs > 0) setTimeout(() => leave(userId, queue), pauseMs)
        else leave(userId, queue)
      }
    }
  }
}
