import type { User } from '@cuepin/core'
import type { Moments, MomentsState } from '@cuepin/hooks/capture'
import type { DraftStore, Library, SyncStatus } from '@cuepin/library'
import { STARTING, type Account, type Session } from '@cuepin/session'
import { browser } from 'wxt/browser'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { messages } from '@/messages/messages'
import type { News } from '@/messages/news'
import { remoteObject, throwWithItsClass, type RemoteCall } from '@/messages/remote'
import { network } from './network'
import { copyDrafts } from './remoteDrafts'

const RECONNECT_MS = 250

/** The background's session and capture card, in the shapes that the shared hooks expect. */
export interface Background {
  session: Session
  moments: Moments
  signIn: () => Promise<void>
}

const send = (call: RemoteCall): Promise<unknown> => messages.sendMessage('call', call)

/** Calls go to the background as messages. Its stores are copied here from the news that it posts. */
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
  const changeCount = createStore(() => 0)
  const drafts = copyDrafts(remoteObject<DraftStore>(send, ['library', 'drafts']))
  const library = remoteLibrary(syncStatus, changeCount, drafts)
  const backend = remoteObject<Account['backend']>(send, ['backend'])
  const youtube = remoteObject<Account['youtube']>(send, ['youtube'])
  const requestSummary = remoteObject<Account['requestSummary']>(send, ['requestSummary'])
  const accountOf = (user: User): Account => ({
    user,
    library,
    backend,
    network,
    youtube,
    requestSummary
  })

  listenForNews((news) => {
    switch (news.type) {
      case 'session': {
        const { user, ...state } = news.state
        const shownUser = session.getState().account?.user
        // Loading the page afresh leaves the next person no screen, search or draft of this one's.
        if (shownUser && shownUser.id !== user?.id) return location.replace(location.pathname)
        return session.setState({ ...state, account: user && accountOf(user) })
      }
      case 'sync':
        return syncStatus.setState(news.state)
      case 'card':
        return card.setState(news.state)
      case 'draftsChanged':
        return void drafts.refresh()
      case 'libraryChanged':
        return changeCount.setState((count) => count + 1)
    }
  })

  return {
    session: remoteObject<Session>(send, ['session'], { store: session }),
    moments: remoteObject<Moments>(send, ['moments'], { store: card }),
    signIn: () => messages.sendMessage('signIn').catch(throwWithItsClass)
  }
}

function remoteLibrary(
  status: StoreApi<SyncStatus>,
  changeCount: StoreApi<number>,
  drafts: DraftStore
): Library {
  return remoteObject<Library>(send, ['library'], {
    subscribe: (listener) => changeCount.subscribe(() => listener('sync')),
    sync: remoteObject<Library['sync']>(send, ['library', 'sync'], { status }),
    drafts,
    deviceValues: remoteObject<Library['deviceValues']>(send, ['library', 'deviceValues'], {
      // A schema cannot travel in a message, so the value is checked on this side.
      get: async (key, schema) =>
        schema.safeParse(await messages.sendMessage('getDeviceValue', key)).data ?? null
    })
  })
}

function listenForNews(listener: (news: News) => void): void {
  const port = browser.runtime.connect()
  port.onMessage.addListener(listener)
  // The browser has ended the background. Connecting starts it again, which a hidden page puts off.
  port.onDisconnect.addListener(() => {
    const reconnect = (): void => listenForNews(listener)
    if (document.hidden) document.addEventListener('visibilitychange', reconnect, { once: true })
    else setTimeout(reconnect, RECONNECT_MS)
  })
}
