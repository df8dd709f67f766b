import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import pg from 'pg'
import type { Log } from '../log.ts'
import type { DatabaseSettings } from '../settings.ts'

const RECONNECT_AFTER_MS = 1000

/** Tells of each change to a library, whichever copy of the server made it. */
export interface ChangeFeed {
  /** Calls the listener when the user's library may have changed, and when the feed closes. */
  subscribe: (userId: string, listener: () => void) => () => void
  close: () => Promise<void>
}

/** Listens on one connection for the notifications that a trigger on `users` sends. */
export function openChangeFeed(settings: DatabaseSettings, log: Log): ChangeFeed {
  const subscribers = new EventEmitter().setMaxListeners(0)
  const closing = new AbortController()
  const { signal } = closing

  function callEveryListener(): void {
    for (const userId of subscribers.eventNames()) subscribers.emit(userId)
  }

  /** Ends, by throwing, when the connection is lost or the feed closes. */
  async function listen(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: 5000,
      keepAlive: true
    })
    client.on('error', () => {})
    client.on('notification', ({ payload = '' }) => subscribers.emit(payload))
    try {
      await client.connect()
      await client.query('listen library_changed')
      // Notifications are not kept for a connection that was down.
      callEveryListener()
      await once(client, 'end', { signal })
    } finally {
      await client.end()
    }
  }

  async function keepListening(): Promise<void> {
    while (!signal.aborted) {
      await listen().catch((err: unknown) => {
        if (!signal.aborted) log.warn({ err }, 'The connection that listens for changes was lost')
      })
      await sleep(RECONNECT_AFTER_MS, null, { signal }).catch(() => {})
    }
  }

  const listening = keepListening()
  return {
    subscribe: (userId, listener) => {
      subscribers.on(userId, listener)
      return () => subscribers.off(userId, listener)
    },
    close: () => {
      closing.abort()
      callEveryListener()
      return listening
    }
  }
}
