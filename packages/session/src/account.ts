import type { Backend } from '@cuepin/backend-client'
import { storageFaultOf, type SummaryReply, type User } from '@cuepin/core'
import { openLibrary, type Library, type Network, type Sqlite } from '@cuepin/library'
import { requestSummary } from './requestSummary.ts'
import type { SessionServices } from './services.ts'
import {
  createYouTubeAccess,
  YOUTUBE_LEFT_OUT,
  type YouTubeAccess
} from './youtube/youtubeAccess.ts'

/** All that a screen needs of the person who is signed in. */
export interface Account {
  user: User
  library: Library
  backend: Backend
  network: Network
  youtube: YouTubeAccess
  requestSummary: (clipId: string) => Promise<SummaryReply>
}

interface AccountOptions extends Pick<Account, 'user' | 'backend'> {
  sqlite: Sqlite
  /** SQLite finds damage only when it reads the damaged page, so any query may call this. */
  onDamage: (error: unknown) => void
}

export async function openAccount(
  { crypto, network, youtube: connection }: SessionServices,
  { user, backend, sqlite, onDamage }: AccountOptions
): Promise<Account> {
  try {
    const library = await openLibrary({
      sqlite: reportingDamage(sqlite, onDamage),
      api: backend.sync,
      network,
      newId: crypto.randomUUID
    })
    const youtube = connection
      ? createYouTubeAccess(connection, { library, backend, network })
      : YOUTUBE_LEFT_OUT
    return {
      user,
      library,
      backend,
      network,
      youtube,
      requestSummary: (clipId) => requestSummary({ library, backend, youtube }, clipId)
    }
  } catch (error) {
    // A file that is still open cannot be erased.
    await sqlite.close()
    throw error
  }
}

function reportingDamage(sqlite: Sqlite, onDamage: (error: unknown) => void): Sqlite {
  async function watch<Result>(call: Promise<Result>): Promise<Result> {
    try {
      return await call
    } catch (error) {
      if (storageFaultOf(error)?.kind === 'damaged') onDamage(error)
      throw error
    }
  }

  return {
    ...sqlite,
    exec: (sql) => watch(sqlite.exec(sql)),
    query: (sql, params) => watch(sqlite.query(sql, params))
  }
}
