import { logError, type LookUpTitle } from '@cuepin/core'
import { Mutex } from 'async-mutex'
import type { LibraryContext } from '../context.ts'
import type { Network } from '../sync/remote.ts'
import { HAS_CLIPS } from './conditions.ts'
import { saveFacts } from './youtubeVideos.ts'

// A private or removed video never gives a title, so the waits grow from 5 seconds to a day.
const FIRST_WAIT_MS = 5000
const WAIT_GROWTH = 5
const LONGEST_WAIT_MS = 86_400_000

interface MissingTitle {
  youtubeVideoId: string
  attempts: number
  nextTryAt: number
}

/** Looks up the titles of linked videos that have none, one at a time, whenever it is online. */
export interface MissingTitles {
  start: (lookUpTitle: LookUpTitle) => void
  /** Settles once no look-up is due. It never rejects. */
  catchUp: () => Promise<void>
  stop: () => void
}

export function createMissingTitles(context: LibraryContext, network: Network): MissingTitles {
  const oneRunAtATime = new Mutex()
  let lookUpTitle: LookUpTitle | null = null
  let subscriptions: (() => void)[] = []
  let timer: ReturnType<typeof setTimeout> | undefined

  function catchUp(): Promise<void> {
    return oneRunAtATime.runExclusive(lookUpAllDue).catch((error: unknown) => {
      // After a stop the library is closed, and failing to reach it is no fault.
      if (lookUpTitle) logError(error)
    })
  }

  async function lookUpAllDue(): Promise<void> {
    clearTimeout(timer)
    while (lookUpTitle && network.isOnline()) {
      const next = await readNext(context)
      if (!next || !lookUpTitle) return

      const waitMs = next.nextTryAt - context.device.now()
      // A wait can be longer than the longest only because the clock was set back.
      if (waitMs > 0 && waitMs <= LONGEST_WAIT_MS) {
        timer = setTimeout(() => void catchUp(), waitMs)
        return
      }
      await lookUp(context, next, lookUpTitle)
    }
  }

  return {
    catchUp,
    start: (given) => {
      lookUpTitle = given
      subscriptions = [context, network].map((source) => source.subscribe(() => void catchUp()))
      void catchUp()
    },
    stop: () => {
      lookUpTitle = null
      for (const unsubscribe of subscriptions) unsubscribe()
      clearTimeout(timer)
    }
  }
}

async function readNext({ database }: LibraryContext): Promise<MissingTitle | undefined> {
  const [next] = await database.read((sqlite) =>
    sqlite.query<MissingTitle>(
      `SELECT youtubeVideoId, ifnull(attempts, 0) AS attempts, ifnull(nextTryAt, 0) AS nextTryAt
       FROM videos LEFT JOIN titleAttempts USING (youtubeVideoId)
       WHERE needsTitle AND ${HAS_CLIPS}
       ORDER BY nextTryAt, createdAt DESC LIMIT 1`
    )
  )
  return next
}

async function lookUp(
  context: LibraryContext,
  { youtubeVideoId, attempts }: MissingTitle,
  lookUpTitle: LookUpTitle
): Promise<void> {
  // The next try is set first, so that no kind of failure can make this one repeat at once.
  const waitMs = Math.min(FIRST_WAIT_MS * WAIT_GROWTH ** attempts, LONGEST_WAIT_MS)
  await context.database.write((sqlite) =>
    sqlite.query('REPLACE INTO titleAttempts VALUES (?, ?, ?)', [
      youtubeVideoId,
      attempts + 1,
      context.device.now() + waitMs
    ])
  )
  const found = await lookUpTitle(youtubeVideoId)
  if (found) await context.edit((tx) => saveFacts(tx, { ...found, youtubeVideoId }))
}
