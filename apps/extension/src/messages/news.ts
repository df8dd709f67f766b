import type { User } from '@cuepin/core'
import type { MomentsState } from '@cuepin/hooks/capture'
import type { SyncStatus } from '@cuepin/library'
import type { SessionState } from '@cuepin/session'

export interface SessionView extends Omit<SessionState, 'account'> {
  user: User | null
}

/** What the background tells each open page, unasked, over a port. */
export type News =
  | { type: 'session'; state: SessionView }
  | { type: 'sync'; state: SyncStatus }
  | { type: 'card'; state: MomentsState }
  | { type: 'draftsChanged' }
  | { type: 'libraryChanged' }
