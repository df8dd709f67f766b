import type { Moments, MomentsState } from '@cuepin/features/capture'
import type { SyncStatus } from '@cuepin/library'
import { STARTING, type Session } from '@cuepin/session'
import { createStore } from 'zustand/vanilla'
import { messages } from '@/messages/messages'
import { listenForUpdates } from '@/messages/ports'
import { throwWithItsClass } from '@/messages/remote'
import { copyDrafts } from './remoteDrafts'
import { remoteAccount, remoteDraftStore, remoteMoments, remoteSession } from './remoteObjects'

/** The background's session and capture card, in the shapes that the shared hooks expect. */
export interface Background {
  session: Session
  moments: Moments
  signIn: () => Promise<void>
}

/** Calls go to the background as messages. Its stores are copied here from its updates. */
export function connectToBackground(): Background {
  const session = createStore(() => STARTING)
  const card = createStore<MomentsState>(() => ({
    moment: null,
    lastBoardId: null,
    notice: null,
    problem: null
  }))
  const syncStatus = createStore<SyncStatus>(() => ({
    phase: 'idle',
    problem: null,
    receivedClips: 0,
    failures: 0,
    lastSyncedAt: null
  }))
  // It goes up at each change to the library, which is how `library.subscribe` hears of one.
  const changeCount = createStore(() => 0)
  const drafts = copyDrafts(remoteDraftStore())
  const account = remoteAccount({ syncStatus, changeCount, drafts })

  listenForUpdates((update) => {
    switch (update.type) {
      case 'session': {
        const { user, ...state } = update.state
        const shownUser = session.getState().account?.user
        // After a sign-out the page reloads, so that the next person sees no search or draft.
        if (shownUser && shownUser.id !== user?.id) return location.replace(location.pathname)
        return session.setState({ ...state, account: user && { ...account, user } })
      }
      case 'sync':
        return syncStatus.setState(update.state)
      case 'card':
        return card.setState(update.state)
      case 'draftsChanged':
        return void drafts.refresh()
      case 'libraryChanged':
        return changeCount.setState((count) => count + 1)
    }
  })

  return {
    session: remoteSession(session),
    moments: remoteMoments(card),
    signIn: () => messages.sendMessage('signIn').catch(throwWithItsClass)
  }
}
